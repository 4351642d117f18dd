// Feeds each launch log (JSON, see docs/holeshots.md) through the holeshot store and prints one JSON line.
// Usage: npm run --silent replay:holeshot -- FILE...
import { readFileSync } from 'node:fs';

import { launchLogSchema, replayLaunchLog } from '../simulator/replayLaunch';

const NO_RESULT = { endReason: null, milestones: [], peakAccelG: null, distanceM: null, isApproximate: null };

async function replayFiles(filePaths: string[]): Promise<void> {
  if (filePaths.length === 0) throw new Error('usage: npm run replay:holeshot -- FILE...');
  for (const filePath of filePaths) {
    const result = await replayLaunchLog(launchLogSchema.parse(JSON.parse(readFileSync(filePath, 'utf8'))));
    const { endReason, milestones, peakAccelG, distanceM, isApproximate } = result?.holeshot ?? NO_RESULT;
    console.log(JSON.stringify({ endReason, milestones, peakAccelG, distanceM, isApproximate }));
  }
}

replayFiles(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
