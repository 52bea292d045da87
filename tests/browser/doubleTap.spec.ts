import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, openWith, test } from './support/app';
import { goTo } from './support/pressing';
import { tapTwice, watchWrites } from './support/tapTwice';

// Each file in doubleTap/ gives `{ records, actions }`. An action's `ready(page, round)` leads to its control and
// returns it, and `once(page, round)` checks that it has run `round + 1` times in all. It must store records exactly
// once, unless its `writes` says otherwise.
const FOLDER = join(__dirname, 'doubleTap');
const GAPS_MS = [80, 250, 400];

for (const file of readdirSync(FOLDER)) {
  test(`a double tap runs each action once: ${file.replace('.ts', '')}`, async ({ page, server }) => {
    test.setTimeout(300_000);
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the files are found at run time
    const { records, actions } = require(join(FOLDER, file)).default({ page, server });
    await page.addInitScript(watchWrites);
    await openWith(page, records, { path: actions[0].path });
    await page.getByRole('button').first().waitFor();
    for (const [index, { name, path, writes = 1, ready, once }] of actions.entries()) {
      if (path && index > 0) await goTo(page, path);
      for (const [round, gap] of GAPS_MS.entries())
        await test.step(`${name}, ${gap} ms apart`, async () => {
          expect(await tapTwice(await ready(page, round), { gap, writes })).toBe(writes);
          await once(page, round);
        });
    }
  });
}
