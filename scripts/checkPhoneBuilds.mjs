// The phone bundles catch imports that only the web accepts.
import { run } from './tools.mjs';

// The Hermes compiler for Linux is built for x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

run(`expo export --platform ios --platform android --output-dir dist/phones ${bytecode}`);
run('node scripts/checkPrebuild.mjs');
