import { chromiumEnvironment } from './chromium.mjs';
import { run } from './tools.mjs';

run('npm run --silent check');
run('jest');
run('node scripts/build.mjs');
run('playwright test', chromiumEnvironment());
