import { least } from 'd3-array';

import { MANIFEST_FILE_NAME, normalizeFileName } from './manifest';
import { PackageError } from './packageError';
import { checkEntryCount, checkManifestSize } from './packageLimits';

export interface ArchiveEntry {
  /** Exactly as the archive lists it. */
  name: string;
  /** The uncompressed size that the archive declares. */
  sizeBytes: number;
  isDirectory: boolean;
}

export interface ArchiveLayout {
  manifestEntry: ArchiveEntry;
  /** `path` is relative to the manifest. */
  findEntry(path: string): ArchiveEntry | undefined;
}

/** Some Windows tools separate with backslashes, and bsdtar starts each name with `./`. */
export function splitEntryName(name: string): string[] {
  return normalizeFileName(name)
    .split(/[/\\]/)
    .filter((segment) => segment !== '' && segment !== '.');
}

function isSystemMetadata(segment: string): boolean {
  return ['__macosx', '.ds_store', 'thumbs.db', 'desktop.ini'].includes(segment) || segment.startsWith('._');
}

/** Locates the package in an archive, which a computer may have zipped again inside enclosing directories. */
export function readArchiveLayout(entries: readonly ArchiveEntry[]): ArchiveLayout {
  const files = entries
    .filter(({ isDirectory }) => !isDirectory)
    .map((entry) => ({ entry, segments: splitEntryName(entry.name) }))
    .filter(({ segments }) => !segments.some(isSystemMetadata));

  const manifests = files.filter(({ segments }) => segments[segments.length - 1] === MANIFEST_FILE_NAME);
  const manifest = least(manifests, ({ segments }) => segments.length);
  const candidateCount = manifests.filter(
    ({ segments }) => segments.length === manifest?.segments.length,
  ).length;
  if (!manifest || candidateCount > 1) {
    throw new PackageError('unrecognised', `archive has ${candidateCount} outermost manifests, expected 1`);
  }
  if (manifest.segments.includes('..')) {
    throw new PackageError('unrecognised', `entry name ${manifest.entry.name} leaves the archive`);
  }
  checkEntryCount(files.length);
  checkManifestSize(manifest.entry.sizeBytes);

  const rootSegments = manifest.segments.slice(0, -1);
  const entriesByPath = new Map(files.map(({ entry, segments }) => [segments.join('/'), entry]));
  return {
    manifestEntry: manifest.entry,
    findEntry: (path) => entriesByPath.get([...rootSegments, ...splitEntryName(path)].join('/')),
  };
}
