import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { dirname } from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import { TOWN_GARAGES, writeExport } from '../support/garages';
import { aJob, aVehicle } from '../support/records';
import { CLI, startServerProcess } from '../support/serverProcess';
import { button, choose, expect, field, fillIn, openWith, shown, test as base } from './support/app';
import { save } from './support/steps';

const test = base.extend({
  loadedServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const server = await startServerProcess();
      const file = writeExport(TOWN_GARAGES);
      execFileSync(process.execPath, [CLI, 'load-garages', file], { env: server.env });
      rmSync(dirname(file), { recursive: true });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ loadedServer }, provide) => provide(loadedServer.url),
});

test.describe.configure({ mode: 'default' });

const map = (page) => page.getByRole('group', { name: 'Map of garages' });
const expectAccessible = async (page) =>
  expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);

async function searchFor(page, text) {
  await field(page, 'City or garage name').fill(text);
  await page.keyboard.press('Enter');
}

test('acceptance check 10: Garages without location', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openWith(page, { vehicle: [aVehicle({ city: 'Lyon' })] }, { path: '/more' });
  await button(page, 'Garages').click();
  await expect(shown(page, 'Around Lyon')).toBeVisible();
  await expect(map(page).getByRole('button', { name: 'Atelier Léa' })).toBeVisible();
  await expect(page.getByRole('link', { name: /OpenStreetMap/ })).toBeVisible();

  await searchFor(page, 'munchen');
  await expect(shown(page, 'Around München')).toBeVisible();
  await expect(map(page).getByRole('button', { name: 'Werkstatt Weiß' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use my location').click();
  await expect(shown(page, /^Your location isn't available/)).toBeVisible();
});

test("without a city it centres on the last search, else on the region's city", async ({ page }) => {
  await openWith(page, { vehicle: [aVehicle({ city: 'Nowhere at all' })] }, { path: '/garages' });
  await expect(shown(page, 'Around Dublin')).toBeVisible();
  await expect(shown(page, /^No garages found/)).toBeVisible();
  await searchFor(page, 'pneus');
  await expect(map(page).getByRole('button', { name: 'Pneus du Parc' })).toBeVisible();
  await searchFor(page, 'lodz');
  await expect(map(page).getByRole('button', { name: 'Koło-Serwis' })).toBeVisible();
  await button(page, 'My garages').click();
  await expect(shown(page, 'No garages yet')).toBeVisible();
  await page.goto('/garages');
  await expect(shown(page, 'Around Łódź')).toBeVisible();

  await searchFor(page, 'Lyon');
  await expect(shown(page, 'Around Lyon')).toBeVisible();
  for (let step = 0; step < 4; step++) await button(page, 'Zoom out').click();
  await button(page, /^Atelier Léa, /).click();
  await button(page, 'Pneus du Parc').click();
  await expect(page.getByRole('dialog')).toContainText('Always open');
  await button(page, 'Close').click();
  await button(page, 'Search garage names instead').click();
  await expect(shown(page, 'Matches for “Lyon”')).toBeVisible();
});

test('garages nearby are filtered, starred, compared offline and picked for a job', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.7512345, longitude: 4.8512345 });
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const car = aVehicle({ city: 'Munich' });
  const job = [aJob(car, { garage: 'atelier lea', cost: 12_000 }), aJob(car, { garage: 'Atelier Léa', cost: 8000 })];
  await openWith(page, { vehicle: [car], job }, { path: '/garages' });
  await expect(shown(page, 'Around you')).toBeVisible();

  await map(page).getByRole('button', { name: 'Atelier Léa' }).click();
  await expect(page.getByRole('dialog')).toContainText(/Repairs.*Brakes.*Mon–Fri 08:00–18:00\sSun closed/);
  await button(page, 'Add to favourites').click();
  await expect(button(page, 'Remove from favourites')).toBeVisible();
  await button(page, 'Close').click();
  expect(requests.join()).toContain('lat=45.751&lng=4.851');

  await button(page, 'Show list').click();
  await choose(page, 'Services', 'Tires');
  await expect(shown(page, 'Atelier Léa')).toBeHidden();
  await button(page, 'Add Pneus du Parc to favourites').click();
  await expect(button(page, 'Remove Pneus du Parc from favourites').locator('div')).toHaveCSS(
    'color',
    'rgb(138, 83, 0)',
  );

  await page.route(/\/garages\?/, (route) => route.abort());
  await choose(page, 'Services', 'Brakes');
  await expect(shown(page, /your favourites are shown/)).toBeVisible();
  await expect(shown(page, 'Atelier Léa')).toBeVisible();
  await button(page, 'My garages').click();
  await button(page, /^atelier l.a 2 visits/i).click();
  await button(page, /^It is Atelier Léa/).click();
  await expect(shown(page, 'Names from your jobs')).toBeHidden();
  await button(page, 'Compare').click();
  await expect(field(page, 'Atelier Léa, You spent: €200.00')).toBeVisible();
  await expect(field(page, 'Pneus du Parc, Opening hours: Always open')).toBeVisible();
  await expectAccessible(page);
  const comparison = page.url();

  await page.goto('/maintenance');
  await button(page, 'Pneus du Parc').click();
  await fillIn(page, { Cost: 310 });
  await button(page, 'Save').click();
  await expect(shown(page, /^Saved/)).toBeVisible();
  await page.goto(comparison);
  await expect(field(page, 'Pneus du Parc, You spent: €310.00')).toBeVisible();
});

test.describe('in a region without a bundled city', () => {
  test.use({ locale: 'en-MY', timezoneId: 'Asia/Kuala_Lumpur' });

  test("it centres on the time zone's city", async ({ page }) => {
    await openWith(page, {}, { path: '/garages' });
    await expect(shown(page, 'Around Kuala Lumpur')).toBeVisible();
  });
});

base('with nothing loaded the app says so', async ({ page }) => {
  await openWith(page, { vehicle: [aVehicle({ city: 'Lyon' })] }, { path: '/garages' });
  await expect(shown(page, /^No garages have been loaded/)).toBeVisible();
  await expect(shown(page, 'Around Lyon')).toBeVisible();
});

base("the user's own garages are added, starred, called and compared with no server", async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 45.75, longitude: 4.85 });
  await page.route(/\/garages\?/, (route) => route.abort());
  const car = aVehicle();
  await openWith(page, { vehicle: [car], job: [aJob(car, { garage: 'kwik-fit', cost: 9000 })] }, { path: '/garages' });
  await button(page, 'My garages').click();
  await button(page, /^kwik-fit/).click();
  await button(page, 'Add as a new garage').click();
  await fillIn(page, { Name: 'Kwik Fit', Phone: '01632 960000' });
  await button(page, 'I am there now').click();
  await expect(button(page, 'On the map')).toBeVisible();
  await page.getByRole('switch', { name: 'Tires' }).click();
  await save(page);
  await button(page, 'Add garage').click();
  await fillIn(page, { Name: 'Corner garage' });
  await save(page);
  await button(page, 'Add Kwik Fit to favourites').click();
  await expect(button(page, 'Remove Kwik Fit from favourites')).toBeVisible();

  await button(page, 'Compare').click();
  await expect(field(page, 'Kwik Fit, You spent: €90.00')).toBeVisible();
  await expect(field(page, 'Kwik Fit, Services: Tires')).toBeVisible();
  await page.goto('/garages');
  await button(page, 'Show map').click();
  await map(page).getByRole('button', { name: 'Kwik Fit' }).click();
  await expect(button(page, 'Call 01632 960000')).toBeVisible();
});
