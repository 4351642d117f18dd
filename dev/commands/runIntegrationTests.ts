import { execSync } from 'node:child_process';

execSync('npm run build:preview && playwright test', { stdio: 'inherit' });
