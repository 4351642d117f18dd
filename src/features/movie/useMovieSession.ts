import { useLayoutEffect, useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { buildMovieItems } from '../../lib/movie/movieItems';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import type { MovieSession } from '../../store/playback/movieSession';

/** Plays the notes as they were at the first render, until the component unmounts. */
export function useMovieSession(waypoints: readonly WaypointEntry[]): MovieSession {
  const { playback } = useRuntime();
  const [session] = useState(() => playback.createMovieSession(buildMovieItems(waypoints)));
  // Before the first paint, so that the controls never show the movie as paused.
  useLayoutEffect(() => session.open(), [session]);
  return session;
}
