// Generates the native projects. Expo would add itself to package.json's dependencies, which are the server's alone.
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const manifest = readFileSync('package.json');
// Ctrl-C ends the prebuild, and the file is still put back.
process.on('SIGINT', () => undefined);
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [expo, 'prebuild', '--no-install', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
writeFileSync('package.json', manifest);
process.exitCode = status ?? 1;
