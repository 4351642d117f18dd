import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { truncateCharacters } from '../../lib/text/graphemes';
import { formatClockDuration } from '../../lib/units/formatValues';

const MAX_EXCERPT_LENGTH = 80;

/** Rounds to the nearest second, and never shows a clip as "0:00". */
export function formatMediaDuration(durationS: number): string {
  return formatClockDuration(Math.max(1, Math.round(durationS)));
}

/** A spoken label: "Photo", "Video, 0:42" or "Text, Glassy water". */
export function describeNote({ kind, text, durationS }: MediaNote): string {
  const kindName = translate(`playback.kind.${kind}`);
  if (text !== null) return `${kindName}, ${truncateCharacters(text, MAX_EXCERPT_LENGTH)}`;
  return durationS === null ? kindName : `${kindName}, ${formatMediaDuration(durationS)}`;
}
