import { aFill, aVehicle, km, litres } from '../support/records';
import { button, choose, expect, field, fillIn, openTab, openWith, shown, test } from './support/app';
import { aPhoto, attach, daysAgo, save } from './support/steps';

const figure = (page, label) => shown(page, label).locator('..');

test('a driver who never fills up is told why there is no figure, and then gets an estimate', async ({ page }) => {
  await openWith(page, { vehicle: [aVehicle()] });
  const fullTank = page.getByRole('switch', { name: 'Full tank' });
  for (const [index, [Odometer, Volume]] of [
    [10_000, 12],
    [10_200, 11],
    [10_390, 13],
    [10_600, 20],
  ].entries()) {
    if (index === 1) {
      await button(page, '— Clio, average').click();
      await expect(page.getByRole('dialog')).toContainText(/4 fill-ups with an odometer over 500.km give an estimate/);
      await button(page, 'Close').click();
    }
    await button(page, 'Fuel').click();
    await fillIn(page, { Odometer, Volume, 'Total price': 20 });
    await expect(fullTank).toBeChecked({ checked: index < 3 });
    await fullTank.uncheck();
    await save(page);
  }
  await expect(button(page, '6.0 L/100 km Clio, estimate')).toBeVisible();

  await button(page, 'Latest expenses').click();
  await openTab(page, 'Fuel');
  await expect(button(page, 'Estimated consumption 6.0 L/100 km')).toBeVisible();
  await button(page, /Why is there no consumption/)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('This was a partial fill-up');
});

test('a fill-up without an odometer joins the next tank, and a doubtful tank that only moved fuel stays in the average', async ({
  page,
}) => {
  const [clio, kangoo] = [aVehicle(), aVehicle({ name: 'Kangoo' })];
  const moved = [50, 50, 50, 25, 75, 50].map((volume, index) =>
    aFill(kangoo, { date: daysAgo(9 - index), odometer: km(500 * index), quantity: litres(volume) }),
  );
  await openWith(
    page,
    { vehicle: [clio, kangoo], fill: [aFill(clio, { odometer: km(10_000) }), ...moved] },
    { path: `/vehicle/${clio.id}` },
  );
  await button(page, 'Add fuel').click();
  await fillIn(page, { Volume: 20, 'Total price': 35 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Fill this in');
  await page.getByRole('switch', { name: 'Full tank' }).click();
  await expect(page.getByRole('alert')).toBeHidden();
  await save(page);
  await button(page, 'Add fuel').click();
  await fillIn(page, { Odometer: 10_800, Volume: 44, 'Total price': 77 });
  await save(page);
  await expect(figure(page, 'Last tank')).toContainText('8.0 L/100 km');
  await expect(figure(page, 'Average price')).toContainText('€1.75/L');
  await expect(figure(page, 'Cost per 100 km')).toContainText('€14.00');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('partial');
  await expect(button(page, /^Options for .*L$/)).toHaveCount(1);

  await page.goto(`/vehicle/${kangoo.id}`);
  await expect(figure(page, 'Average consumption')).toContainText('10.0 L/100 km');
  await expect(shown(page, /unusually far/)).toBeVisible();
});

test('a home charge is two taps and one number, and each place keeps its price', async ({ page }) => {
  const zoe = aVehicle({ name: 'Zoe', fuel: 'electricity' });
  const charge = (station, unitPrice) =>
    aFill(zoe, { odometer: null, quantity: 10_000, total: unitPrice / 1000, unitPrice, station });
  await openWith(page, {
    vehicle: [zoe],
    fill: [charge('Home', 200_000), charge('Home', 250_000), charge('Motorway', 790_000)],
  });
  await button(page, 'Charge').click();
  await expect(page.getByRole('heading', { name: 'Add charge' })).toBeVisible();
  await expect(field(page, 'Energy')).toBeFocused();
  await page.keyboard.type('31');
  await save(page);
  await expect(button(page, /^Charge .*31.00.kWh · Home €7.75/)).toBeVisible();

  await button(page, 'Charge').click();
  await button(page, 'Motorway').click();
  await expect(field(page, 'Price per kWh')).toHaveValue('0.79');
  await fillIn(page, { Energy: 20, 'Total price': 17 });
  await save(page);
  await expect(button(page, /^Charge .*Motorway €17.00/)).toBeVisible();

  await button(page, 'Charge').click();
  await button(page, 'More details').click();
  await choose(page, 'Currency', 'CHF');
  await expect(field(page, 'Price per kWh')).toHaveValue('');
});

test('a plug-in hybrid shows both averages by name, and search finds its electricity', async ({ page }) => {
  const car = aVehicle({ secondFuel: 'electricity' });
  const fill = ['petrol', 'electricity'].flatMap((fuel) =>
    [1000, 2000].map((at) => aFill(car, { fuel, odometer: km(at), quantity: fuel === 'petrol' ? 30_000 : 90_000 })),
  );
  await openWith(page, { vehicle: [car], fill });
  await expect(figure(page, 'Petrol, average')).toContainText('3.0 L/100 km');
  await expect(figure(page, 'Electricity, average')).toContainText('9.0 kWh/100 km');
  await button(page, 'Charge').click();
  await expect(page.getByRole('switch', { name: 'Charged to my usual level' })).toBeChecked();

  await page.goto(`/vehicle/${car.id}`);
  await expect(figure(page, 'Cost per 100 km · Petrol + Electricity')).toContainText('€14.00');
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('electricity');
  await expect(button(page, /^Options for \d/)).toHaveCount(2);
});

test('a fill-up abroad keeps both amounts and its receipt, and its rate is offered again', async ({ page }) => {
  await openWith(page, { vehicle: [aVehicle()] });
  await button(page, 'Fuel').click();
  await fillIn(page, { Odometer: 1000, Volume: 42, 'Total price': 80 });
  await button(page, 'More details').click();
  await choose(page, 'Currency', 'CHF');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter the rate');
  await fillIn(page, { Rate: '1,07' });
  await button(page, 'Add a receipt').click();
  await attach(page, 'Choose a photo', await aPhoto(page));
  await expect(button(page, 'Open invoice.png')).toBeVisible();
  await save(page);

  await button(page, /1 file €85.60 CHF.80.00/).click();
  await fillIn(page, { 'In EUR': 86.12 });
  await expect(field(page, 'Rate')).toHaveAttribute('placeholder', '1.0765');
  await save(page);
  await expect(button(page, /1 file €86.12 CHF.80.00/)).toBeVisible();

  await button(page, 'Expense').click();
  await fillIn(page, { Amount: 40 });
  await button(page, 'More details').click();
  await page.getByRole('switch', { name: 'Refund' }).click();
  await choose(page, 'Currency', 'CHF');
  await expect(field(page, 'Rate')).toHaveValue('1.0765');
  await save(page);
  await expect(button(page, /Refund -€43.06 CHF.40.00/)).toBeVisible();
  await expect(shown(page, '€43.06')).toBeVisible();
});

test('the form that is drawn ahead opens with the focus on the odometer, and keeps nothing that was discarded', async ({
  page,
}) => {
  await openWith(page, { vehicle: [aVehicle()] });
  const odometer = page.getByLabel('Odometer', { exact: true });
  for (const leave of [() => button(page, 'Back').click(), () => page.evaluate(() => history.back()), null]) {
    await expect(odometer).toBeAttached();
    await expect(odometer).toBeHidden();
    await button(page, 'Fuel').click();
    await expect(odometer).toBeFocused();
    await expect(odometer).toHaveValue('');
    if (!leave) break;
    await page.keyboard.type('123');
    await leave();
    await button(page.getByRole('dialog'), 'Discard').click();
  }
});
