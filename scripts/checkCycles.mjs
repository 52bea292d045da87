// ESLint's own rule for this overlooks imports of types.
import { parseCircular, parseDependencyTree } from 'dpdm';

import { ROOT } from './tools.mjs';

const tree = await parseDependencyTree(['{src,server}/**/*.{ts,tsx}'], { context: ROOT, transform: false });
// `import()` runs later, so a cycle through it does no harm.
const cycles = parseCircular(tree, true);
for (const cycle of cycles) console.error(`Import cycle: ${cycle.join(' → ')}`);
process.exitCode = cycles.length > 0 ? 1 : 0;
