import { createStepOptions, throwIfCancelled, type TaskOptions } from '../../lib/async/task';
import type { FilePath } from '../../lib/model/filePath';
import { listMediaPaths, type HoleshotManifest } from '../../lib/package/manifest';
import { PackageError } from '../../lib/package/packageError';
import type { PackageDependencies, PackageSubject, PackageTask } from './packageContext';
import { openPackage } from './packageReader';
import { isTripIdInUse, replaceIds, saveImportedTrip } from './saveImportedTrip';

/** For the progress bar: the share of a manifest's time that goes to parsing. The rest goes to storing it. */
const PARSING_FRACTION = 0.7;

export interface ImportOptions extends TaskOptions {
  /** Accepts only a trip, and marks it as received whatever its manifest claims. */
  forceReceived?: boolean;
}

export interface ImportResult extends PackageSubject {
  name: string;
  /** The package's id was in use, so the import has new ids. */
  isCopy: boolean;
  /** Notes that were left out because the package lacks their file. */
  missingMediaCount: number;
}

async function importHoleshot(
  { holeshots, services }: PackageDependencies,
  { entity, samples }: HoleshotManifest,
): Promise<ImportResult> {
  const isCopy = holeshots.hasHoleshotId(entity.id);
  const id = isCopy ? services.system.createId() : entity.id;
  await holeshots.addHoleshot({ ...entity, id }, samples);
  return { type: 'holeshot', id, name: entity.name, isCopy, missingMediaCount: 0 };
}

export async function importArchive(
  dependencies: PackageDependencies,
  archive: FilePath,
  task: PackageTask & ImportOptions,
): Promise<ImportResult> {
  const { services } = dependencies;
  const reader = await openPackage(services, archive, `${task.workingDirectory}/staging`);
  // A byte of manifest takes far longer than a byte of media.
  const trackFraction = Math.sqrt(reader.manifestFraction);
  const parsedFraction = trackFraction * PARSING_FRACTION;
  const extractedFraction = parsedFraction + 1 - trackFraction;

  const manifest = await reader.readManifest(createStepOptions(task, 0, parsedFraction));
  throwIfCancelled(task.signal);
  if (manifest.type === 'holeshot') {
    if (task.forceReceived) throw new PackageError('unrecognised', 'forceReceived requires type trip');
    return importHoleshot(dependencies, manifest);
  }

  const stagedFiles = await reader.extractMedia(
    listMediaPaths(manifest.notes),
    createStepOptions(task, parsedFraction, extractedFraction),
  );
  const isCopy = await isTripIdInUse(dependencies, manifest.entity.id);
  const { entity, ...content } = isCopy ? replaceIds(manifest, services.system.createId) : manifest;
  const { missingMediaCount } = await saveImportedTrip(
    dependencies,
    { ...content, entity: { ...entity, origin: task.forceReceived ? 'received' : entity.origin } },
    stagedFiles,
    createStepOptions(task, extractedFraction, 1),
  );
  return { type: 'trip', id: entity.id, name: entity.name, isCopy, missingMediaCount };
}
