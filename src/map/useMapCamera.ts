import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Coordinates } from '../lib/geo/coordinates';
import type { Bounds } from '../lib/geo/mercator';
import { clampValue } from '../lib/math/clamp';
import { centerOnPosition, fitBounds, measureDistanceFromCenter, type MapFrame } from './camera';
import type { CameraMove, Viewport } from './mapSurfaceProps';

const DEFAULT_FOLLOW_ZOOM = 13;
/** The usual interval between fixes, so that the map glides without stopping. */
const GLIDE_DURATION_MS = 1000;
/** A glide trails the newest fix. Beyond this many dp, the route would show ahead of the boat's symbol. */
const MAX_GLIDE_DISTANCE = 24;
const MOVE_DURATION_MS = 400;
/** A longer move jumps, instead of flashing through the tiles on its way. In dp. */
const MAX_ANIMATED_DISTANCE = 1500;
/** The viewport's state lags the renderer by up to this, so that the frames of a move cause no render. */
const VIEWPORT_TOLERANCE = { zoom: 0.02, distance: 64 };
/** Open sea, shown until there is something to focus on. */
const DEFAULT_VIEWPORT: Viewport = { center: { lat: -30, lon: -130 }, zoom: DEFAULT_FOLLOW_ZOOM };

/** A position to follow or bounds to fit. Null leaves the camera to the user. */
type CameraSubject = Coordinates | Bounds | null;

interface MapCamera {
  camera: CameraMove;
  viewport: Viewport;
  handleViewportChange(viewport: Viewport): void;
}

function frameSubject(subject: CameraSubject, frame: MapFrame, followZoom: number): Viewport | null {
  if (subject === null) return null;
  return 'lat' in subject ? centerOnPosition(subject, followZoom, frame.insets) : fitBounds(subject, frame);
}

function isSimilarViewport(a: Viewport, b: Viewport): boolean {
  return (
    Math.abs(a.zoom - b.zoom) < VIEWPORT_TOLERANCE.zoom &&
    measureDistanceFromCenter(a, b.center) < VIEWPORT_TOLERANCE.distance
  );
}

/** Following resumes at the zoom that the user last chose. */
export function useMapCamera(subject: CameraSubject, frame: MapFrame): MapCamera {
  const isMotionReduced = useReducedMotion();
  const [followZoom, setFollowZoom] = useState(DEFAULT_FOLLOW_ZOOM);
  const target = frameSubject(subject, frame, followZoom);
  const [viewport, setViewport] = useState(target ?? DEFAULT_VIEWPORT);
  const [camera, setCamera] = useState<CameraMove>({ ...viewport, durationMs: 0, easing: 'linear' });
  /** Null until the renderer has drawn. */
  const renderedViewportRef = useRef<Viewport | null>(null);
  const lastMoveTimeRef = useRef(0);

  const isFollowing = subject !== null && 'lat' in subject;
  const { lat, lon } = target?.center ?? {};
  const zoom = target?.zoom;

  useEffect(() => {
    if (lat === undefined || lon === undefined || zoom === undefined) return;
    const center = { lat, lon };
    const rendered = renderedViewportRef.current;
    const distance = rendered ? measureDistanceFromCenter(rendered, center) : Infinity;
    const moveIntervalMs = Date.now() - lastMoveTimeRef.current;
    lastMoveTimeRef.current = Date.now();

    if (isMotionReduced || distance > MAX_ANIMATED_DISTANCE) {
      setCamera({ center, zoom, durationMs: 0, easing: 'linear' });
      setViewport({ center, zoom });
    } else if (isFollowing) {
      const maxDurationMs = distance > MAX_GLIDE_DISTANCE ? MOVE_DURATION_MS : GLIDE_DURATION_MS;
      setCamera({ center, zoom, durationMs: clampValue(moveIntervalMs, 0, maxDurationMs), easing: 'linear' });
    } else {
      setCamera({ center, zoom, durationMs: MOVE_DURATION_MS, easing: 'ease' });
    }
  }, [lat, lon, zoom, isFollowing, isMotionReduced]);

  function handleViewportChange(nextViewport: Viewport): void {
    renderedViewportRef.current = nextViewport;
    if (isSimilarViewport(viewport, nextViewport)) return;
    setViewport(nextViewport);
    if (subject === null) setFollowZoom(nextViewport.zoom);
  }

  return { camera, viewport, handleViewportChange };
}
