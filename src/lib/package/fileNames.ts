import type { MediaNote } from '../model/mediaNote';
import { countCharacters, truncateCharacters } from '../text/graphemes';
import { shiftToLocalTime } from '../time/localTime';
import { normalizeFileName } from './manifest';

export const MIME_TYPES = { zip: 'application/zip', gpx: 'application/gpx+xml' } as const;

export type ExportFormat = keyof typeof MIME_TYPES;

/** A code unit takes at most 3 bytes, which leaves room for the date and a suffix in a name's 255 bytes. */
const MAX_TITLE_LENGTH = 75;

/** iOS chooses a decoder by the extension. The first of each kind is its default. */
const MEDIA_EXTENSIONS = {
  photo: ['jpg', 'jpeg', 'png', 'webp'],
  video: ['mp4', 'mov', 'm4v', '3gp', 'webm'],
  audio: ['m4a', 'aac', 'mp3', 'wav', 'webm'],
} as const;

export type MediaKind = Exclude<MediaNote['kind'], 'text'>;

const getExtension = (path: string): string => /\.(\w+)$/.exec(path)?.[1]?.toLowerCase() ?? '';

/** Returns a known extension whatever `path` holds, since a package is not trusted. */
export function selectMediaExtension(kind: MediaKind, path: string): string {
  const extensions = MEDIA_EXTENSIONS[kind];
  return extensions.find((extension) => extension === getExtension(path)) ?? extensions[0];
}

/** Returns null for a file that the app does not export, and for a hidden one. */
export function getExportFormat(fileName: string): ExportFormat | null {
  const extension = getExtension(fileName);
  return !fileName.startsWith('.') && (extension === 'zip' || extension === 'gpx') ? extension : null;
}

/** Removes what Windows forbids, and the brackets, carets and lone surrogates that expo-file-system cannot address. */
export function sanitizeFileName(name: string): string {
  return name
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/[/\\:|]+/g, '-')
    .replace(/[<>"?*[\]^\p{Control}\uD800-\uDFFF]/gu, '');
}

function convertToTitle(name: string): string {
  let title = sanitizeFileName(name);
  while (title.length > MAX_TITLE_LENGTH) title = truncateCharacters(title, countCharacters(title) - 1);
  return title;
}

/** Returns a name such as `2027-01-09 Rose Bay (2).zip` that is valid on Windows and not in `existingNames`. */
export function createExportFileName(
  { name, startedAt, utcOffsetMinutes }: { name: string; startedAt: string; utcOffsetMinutes: number },
  format: ExportFormat,
  existingNames: readonly string[],
): string {
  // The leading date also rules out a hidden name and one that Windows reserves, such as CON.
  const [localDate] = shiftToLocalTime(startedAt, utcOffsetMinutes).toISOString().split('T');
  const stem = `${localDate} ${convertToTitle(name).trim()}`.trim();
  const takenNames = new Set(existingNames.map(normalizeFileName));
  let fileName = `${stem}.${format}`;
  for (let copyNumber = 2; takenNames.has(normalizeFileName(fileName)); copyNumber++) {
    fileName = `${stem} (${copyNumber}).${format}`;
  }
  return fileName;
}
