import { run } from './tools.mjs';

const [platform, ...options] = process.argv.slice(2);

run(`node scripts/prebuild.mjs --platform ${platform}`);
// With the native project there, this runs no prebuild of its own.
run(`expo run:${platform} ${options.map((option) => JSON.stringify(option)).join(' ')}`);
