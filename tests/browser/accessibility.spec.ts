import AxeBuilder from '@axe-core/playwright';

import { twoCars } from '../support/garage';
import { button, expect, fillIn, openWith, test } from './support/app';
import { everyScreen, visit } from './support/everyScreen';

const { records, paths } = everyScreen();

async function seriousFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

/** Runs in the page: text that leaves the screen or the box that holds it. */
function cutOffTexts() {
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  const texts = [...document.querySelectorAll('[dir=auto]:not(input, textarea, [aria-hidden])')].filter(
    (text) => text.checkVisibility() && text.textContent.trim(),
  );
  return texts
    .filter((text) => {
      const [box, holder] = [text, text.parentElement].map((element) => element.getBoundingClientRect());
      const leavesScreen = !scrollsSideways(text) && (box.right > innerWidth + 1 || box.left < -1);
      return (
        leavesScreen ||
        box.right > holder.right + 1 ||
        text.scrollWidth > text.clientWidth + 1 ||
        text.scrollHeight > text.clientHeight + 6
      );
    })
    .map((text) => text.textContent);
}

/** Runs in the page: words that break across lines. */
function brokenWords() {
  const broken = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node; (node = walker.nextNode());) {
    for (const { 0: word, index } of node.data.matchAll(/\p{L}{4,}/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) broken.push(word);
    }
  }
  return broken;
}

/** Visits every screen and collects what `inspect` finds, by address. */
async function findings(page, settings, inspect) {
  test.setTimeout(300_000);
  const found = {};
  const look = async (path) => {
    await visit(page, path);
    const faults = await inspect();
    if (faults.length > 0) found[path] = faults;
  };
  await page.goto('/health');
  await page.evaluate((chosen) => localStorage.setItem('settings', JSON.stringify(chosen)), settings);
  await look('/welcome');
  await openWith(page, records, { settings, path: '/health' });
  for (const path of paths) await look(path);
  return found;
}

test('axe finds nothing serious on any screen in the light theme, and nothing is cut off at 200% text', async ({
  page,
}) => {
  const inspect = async () => {
    const faults = await seriousFaults(page);
    await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
    return [...faults, ...(await page.evaluate(cutOffTexts))];
  };
  expect(await findings(page, { theme: 'light' }, inspect)).toEqual({});
});

test('axe finds nothing serious on any screen in the dark theme, and nothing is cut off in German at 320 wide', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const inspect = async () => [
    ...(await seriousFaults(page)),
    ...(await page.evaluate(cutOffTexts)),
    ...(await page.evaluate(brokenWords)),
  ];
  expect(await findings(page, { theme: 'dark', language: 'de' }, inspect)).toEqual({});
});

test('nor in sheets, questions, toasts and filled forms, at 200% text', async ({ page }) => {
  const [car] = records.vehicle;
  await openWith(page, records, { path: `/vehicle/${car.id}` });
  const press = (name) => () => button(page, name).first().click();
  const escape = () => page.keyboard.press('Escape');
  const states = {
    "a vehicle's menu": [press('Options for Clio')],
    'the question before deleting it': [press('Delete vehicle')],
    'an explanation': [escape, press(/Why is there no consumption/)],
    "a row's menu": [escape, press(/^Options for \d/)],
    'a toast': [press('Delete')],
    'Recently deleted': [() => visit(page, '/deleted')],
    'a form with errors': [() => visit(page, `/fuel?vehicleId=${car.id}`), press('Save')],
    'a long sheet': [press(/^Currency/)],
    'a filled form': [
      () => page.getByRole('radio', { name: 'CHF' }).click(),
      () => fillIn(page, { Odometer: 99_000, Volume: 4012, 'Total price': 80, Rate: 1.07 }),
    ],
    'a question about a typo': [press('Save'), () => page.getByRole('dialog').waitFor()],
  };
  for (const [state, steps] of Object.entries(states)) {
    for (const step of steps) await step();
    await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
    expect.soft([...(await seriousFaults(page)), ...(await page.evaluate(cutOffTexts))], state).toEqual([]);
    await page.evaluate(() => (document.documentElement.style.fontSize = ''));
  }
});

test('a sheet holds the focus, closes on Escape and gives the focus back', async ({ page }) => {
  await openWith(page, twoCars());
  const opener = button(page, /^Active vehicle/);
  await opener.press('Enter');
  await expect(page.getByRole('radio', { name: /^Clio/ })).toBeChecked();
  expect(await seriousFaults(page)).toEqual([]);
  for (let presses = 0; presses < 7; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});

test('the theme follows the system until the user chooses one', async ({ page }) => {
  const surface = page.getByRole('main');
  await openWith(page, {}, { path: '/settings' });
  await expect(surface).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(surface).toHaveCSS('background-color', 'rgb(25, 27, 33)');
  await button(page, /^Theme/).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(surface).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});
