import { twoCars } from '../support/garage';
import { aContract, aVehicle, km, premium } from '../support/records';
import { button, choose, expect, field, fillIn, openWith, shown, test } from './support/app';
import { aPhoto, attach, daysAgo, save } from './support/steps';

const RENTER = '<b>Zoë & "Co"</b>';
const car = aVehicle({ initialOdometer: km(1000) });
const host = { vehicle: [car], entitlement: [premium()] };

/** Prints the open document with Chromium, closes it, and returns its text. */
async function printed(page, name) {
  const source = await page.getByRole('dialog').locator('iframe').getAttribute('srcdoc');
  const sheet = await page.context().newPage();
  await sheet.setContent(source);
  const pdf = await sheet.pdf({ path: test.info().outputPath(`${name}.pdf`), preferCSSPageSize: true });
  const [text, images] = [
    await sheet.locator('body').innerText(),
    await sheet.evaluate(() => [...document.images].filter((image) => image.naturalWidth).length),
  ];
  await sheet.close();
  await button(page, 'Close').click();
  return {
    text: text.replace(/\s+/g, ' '),
    images,
    width: Math.round(Number(/MediaBox \[0 0 ([\d.]+)/.exec(pdf.toString('latin1'))[1])),
  };
}

test('acceptance check 7: Contract PDF', async ({ page }) => {
  await openWith(page, host, { path: '/rentals/lessor' });
  await fillIn(page, {
    Name: 'Corner Rentals',
    Address: '1 Ring Road\nNorwich',
    Terms: 'No smoking.\n<script>alert(1)</script>',
  });
  await save(page);
  await page.goto('/rentals');
  await button(page, 'Add contract').click();
  await fillIn(page, {
    'Renter name': RENTER,
    'Start date': '2027-06-01',
    'End date': '2027-06-05',
    'End time': '18:30',
    Price: 240,
    Deposit: 500,
  });
  await save(page);
  await button(page, 'Generate PDF').click();
  const { text, width } = await printed(page, 'contract');
  for (const part of [
    RENTER,
    '1 Jun 2027, 10:00',
    '5 Jun 2027, 18:30',
    'Price €240.00',
    'Deposit €500.00',
    'Corner Rentals',
    '<script>alert(1)</script>',
  ])
    expect(text).toContain(part);
  expect(Math.abs(width - 595)).toBeLessThan(2);
});

test('acceptance check 8: Overlapping contracts', async ({ page }) => {
  await openWith(page, { ...host, contract: [aContract(car)] }, { path: '/rentals/form' });
  await fillIn(page, {
    'Renter name': 'Second renter',
    'Start date': '2025-06-04',
    'End date': '2025-06-03',
    Price: 100,
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/The end must be after the start/);
  await fillIn(page, { 'End date': '2025-06-08' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Overlaps the contract of First renter, from 1 Jun 2025/);
  await expect(field(page, 'Renter name')).toHaveValue('Second renter');
});

test('one rental from draft to completed', async ({ page }) => {
  await openWith(page, host, { path: `/vehicle/${car.id}?tab=rentals` });
  await button(page, 'Add contract').click();
  await fillIn(page, {
    'Renter name': RENTER,
    'Start date': daysAgo(10),
    'End date': daysAgo(-10),
    Price: 100,
    'Distance allowance': 500,
  });
  await choose(page, 'Payment schedule', 'Weekly');
  await save(page);
  await button(page, 'Confirm').click();
  await button(page, 'Complete').click();
  await expect(page.getByRole('status')).toContainText('Fill in the return report');

  await button(page, 'Checkout report').click();
  await fillIn(page, { Date: daysAgo(10), Odometer: 1000, 'Fuel level': 100 });
  const front = page.getByRole('group', { name: 'Front' });
  await front.getByRole('radio', { name: 'Scratch' }).click();
  await fillIn(front, { Note: 'Under the plate' });
  await button(front, 'Add a photo').click();
  await attach(page, 'Choose a photo', await aPhoto(page));
  await button(page, 'Open invoice.png').waitFor();
  await button(page, 'Sign').click();
  const pad = page.getByRole('dialog').getByRole('img');
  await pad.dragTo(pad, { sourcePosition: { x: 30, y: 120 }, targetPosition: { x: 250, y: 40 } });
  await button(page, 'Done').click();
  await page.getByRole('img', { name: "Renter's signature" }).and(page.locator('img')).waitFor();

  await page.reload();
  await expect(field(front, 'Note')).toHaveValue('Under the plate');
  await button(page, 'Save and create PDF').click();
  expect(await printed(page, 'checkout')).toMatchObject({
    images: 2,
    text: expect.stringContaining('Front Scratch Under the plate'),
  });

  await page.goto('/rentals');
  await button(page, /^<b>Zoë/).click();
  await button(page, 'Return report').click();
  await fillIn(page, { Odometer: 1650, 'Fuel level': 75 });
  await button(page, 'Save and create PDF').click();
  expect((await printed(page, 'return')).text).toContain('Extra distance 150 km');
  await save(page, 'Complete');
  await button(page, 'Generate PDF').click();
  expect((await printed(page, 'closing')).text).toContain('Distance driven 650 km Extra distance 150 km');

  await page.goto('/rentals/income');
  await expect(shown(page, '€66.66')).toBeVisible();
  await button(page, 'Mark paid').first().click();
  await expect(shown(page, '€66.66')).toBeHidden();
  await expect(shown(page, '€33.34')).toBeVisible();
});

test('trends and the PDF report are behind the Paywall, and then show the chosen period', async ({ page }) => {
  await openWith(page, twoCars(), { path: '/statistics' });
  await page.getByRole('radio', { name: 'All' }).click();
  await choose(page, 'Vehicle', 'Clio');
  await button(page, /^Trends and cost per distance .*With Premium/).click();
  await button(page, 'Get Premium').click();
  await expect(shown(page, '€0.186')).toBeVisible();
  await expect(
    page
      .getByRole('img', { name: /^Consumption;.*L\/100 km/ })
      .locator('path')
      .first(),
  ).toBeVisible();
  await expect(page.getByRole('img', { name: /^Value over time;.*€11,607$/ })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Export').click();
  await button(page, 'Export PDF report').click();
  expect((await printed(page, 'report')).text).toMatch(
    /All time · Clio.*Monthly totals.*Total €1,505.41.*Maintenance history.*Brakes · Corner garage €190.00/,
  );
});
