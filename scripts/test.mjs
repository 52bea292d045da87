import { chromiumEnvironment } from './chromium.mjs';
import { run } from './tools.mjs';

run('npm run --silent check');
run('jest');
for (const TZ of ['Pacific/Honolulu', 'Pacific/Auckland'])
  run('jest --selectProjects rules --testPathPattern "rules/(calendar|costs|reminders|alerts)"', { TZ });
run('node scripts/build.mjs');
// The shell draws no window around each page, which saves a quarter of the time.
run('playwright test', chromiumEnvironment('chromium-headless-shell'));
