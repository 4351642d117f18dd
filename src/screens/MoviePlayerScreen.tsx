import type { ReactElement } from 'react';

import { TripMediaLoader } from '../features/media/TripMediaLoader';
import { MoviePlayer } from '../features/movie/MoviePlayer';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { StatusPanel } from '../ui/StatusPanel';

export function MoviePlayerScreen({ route }: RouteProps<'MoviePlayer'>): ReactElement {
  return (
    <TripMediaLoader
      tripId={route.params.tripId}
      hasContent={(waypoints) => waypoints.some(({ notes }) => notes.length > 0)}
      emptyPanel={
        <StatusPanel
          illustration="movie-open-outline"
          title={translate('playback.movie.emptyTitle')}
          message={translate('playback.movie.empty')}
        />
      }
    >
      {(media) => <MoviePlayer {...media} />}
    </TripMediaLoader>
  );
}
