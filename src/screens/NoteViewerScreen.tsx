import { useState, type ReactElement } from 'react';

import { NoteViewer } from '../features/media/NoteViewer';
import { TripMediaLoader } from '../features/media/TripMediaLoader';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { StatusPanel } from '../ui/StatusPanel';

export function NoteViewerScreen({ route }: RouteProps<'NoteViewer'>): ReactElement {
  const [noteId, setNoteId] = useState(route.params.noteId);
  return (
    <TripMediaLoader
      tripId={route.params.tripId}
      hasContent={(waypoints) => waypoints.some(({ notes }) => notes.some(({ id }) => id === noteId))}
      emptyPanel={
        <StatusPanel illustration="image-off-outline" title={translate('playback.viewer.noteRemoved')} />
      }
    >
      {(media) => <NoteViewer {...media} noteId={noteId} onSelect={setNoteId} />}
    </TripMediaLoader>
  );
}
