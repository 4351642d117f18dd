import { spawnSync } from 'node:child_process';

spawnSync('expo', ['start', 'dev', '--dev-client', '--web'], { stdio: 'inherit' });
