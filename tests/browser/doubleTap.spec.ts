import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { openWith, test } from './support/app';

// Each file in doubleTap/ gives `{ records, actions }`. An action's `ready(page, round)` leads to its control and
// returns it, and `once(page, round)` checks that it has run `round + 1` times in all.
const FOLDER = join(__dirname, 'doubleTap');
const GAPS_MS = [80, 250, 400];

/** Unlike `click`, it taps whatever is there by then. The page keeps the time, so a busy machine can't stretch the gap. */
async function tapTwice(page, control, gap) {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.evaluate(
    ([clientX, clientY, wait]) => {
      const tap = () => {
        const target = document.elementFromPoint(clientX, clientY);
        for (const type of ['mousedown', 'mouseup', 'click'])
          target.dispatchEvent(
            new MouseEvent(type, { clientX, clientY, bubbles: true, cancelable: true, view: window }),
          );
      };
      const second = new Promise((resolve) => setTimeout(() => resolve(tap()), wait));
      tap();
      return second;
    },
    [x + width / 2, y + height / 2, gap],
  );
  await page.waitForTimeout(200);
}

for (const file of readdirSync(FOLDER)) {
  test(`a double tap runs each action once: ${file.replace('.ts', '')}`, async ({ page }) => {
    test.setTimeout(300_000);
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the files are found at run time
    const { records, actions } = require(join(FOLDER, file)).default();
    await openWith(page, records);
    for (const { name, path, ready, once } of actions) {
      if (path) await page.goto(path);
      for (const [round, gap] of GAPS_MS.entries())
        await test.step(`${name}, ${gap} ms apart`, async () => {
          await tapTwice(page, await ready(page, round), gap);
          await once(page, round);
        });
    }
  });
}
