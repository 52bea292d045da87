import { readFileSync } from 'node:fs';

import { twoCars } from '../support/garage';
import { aContract, anExpense, aReport, aVehicle, km, premium } from '../support/records';
import { anInstalment, aPayment, RATES, someRates } from '../support/rentalRecords';
import { button, choose, expect, field, fillIn, openWith, shown, test } from './support/app';
import { aPhoto, attach, daysAgo, pickFromMenu, save, saveAndAnswer, today } from './support/steps';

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

const period = (from, to) => ({ start: `${daysAgo(from)}T10:00`, end: `${daysAgo(to)}T10:00` });
const zone = (page, name) => page.getByRole('group', { name });

async function noteDamage(page, name, condition, photos) {
  await zone(page, name).getByRole('radio', { name: condition }).click();
  for (let count = 1; count <= photos; count++) {
    await button(zone(page, name), 'Add a photo').click();
    await attach(page, 'Choose a photo', await aPhoto(page));
    await expect(button(zone(page, name), /^Open invoice/)).toHaveCount(count);
  }
}

/** A tap on the pad comes first, and doesn't count. */
async function sign(page, opener) {
  await button(page, opener).click();
  const pad = page.getByRole('dialog').getByRole('img');
  await pad.click();
  await expect(button(page, 'Done')).toBeDisabled();
  await pad.dragTo(pad, { sourcePosition: { x: 30, y: 120 }, targetPosition: { x: 250, y: 40 } });
  await button(page, 'Done').click();
}

async function declineQuestion(page, opener, question, answer = 'Cancel') {
  await button(page, opener).click();
  await expect(page.getByRole('dialog')).toContainText(question);
  await button(page.getByRole('dialog'), answer).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function exported(page, name) {
  await button(page, 'Export').click();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await download.path(), 'utf8');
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
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/Overlaps the contract of First renter, from 1\sJun 2025/);
  await expect(field(page, 'Renter name')).toHaveValue('Second renter');
});

test('a rental from its rates to the settlement and the profit: 717.50 in all, 82.50 given back', async ({ page }) => {
  test.slow();
  await openWith(page, { ...host, expense: [anExpense(car, { date: today, amount: 10_000 })] }, { path: '/rentals' });
  await button(page, 'Rental rates').click();
  await fillIn(page, {
    'Daily rate': 100,
    'Each extra km': 0.25,
    'A full tank': 90,
    'Each late day': 60,
    Deposit: 500,
    'Allowance a day': 200,
  });
  await save(page);
  await button(page, 'Add contract').click();
  await fillIn(page, {
    'Renter name': RENTER,
    Address: '2 Mill Lane',
    'Start date': daysAgo(5),
    'End date': daysAgo(1),
  });
  await expect(field(page, 'Price')).toHaveValue('400.00');
  await save(page);
  await sign(page, 'Sign contract');
  await expect(shown(page, 'Overdue')).toBeVisible();
  await button(page, 'Generate PDF').click();
  expect(await printed(page, 'signed')).toMatchObject({
    images: 1,
    text: expect.stringMatching(
      /2 Mill Lane.*allowance 800 km.*Each extra km €0.25 A full tank €90.00 Each late day €60.00/,
    ),
  });
  await button(page, 'Add payment').click();
  await fillIn(page, { Amount: 3000 });
  await declineQuestion(page, 'Save', 'This payment is €3,000.00, but €400.00 is left to pay.');
  await fillIn(page, { Amount: 300 });
  await choose(page, 'Method', 'Card');
  await save(page);

  await button(page, 'Checkout report').click();
  await fillIn(page, { Date: daysAgo(5), Odometer: 1000, 'Fuel level': 100 });
  await noteDamage(page, 'Front', 'Scratch', 1);
  await fillIn(zone(page, 'Front'), { Note: 'Under the plate' });
  await sign(page, 'Sign');
  await page.getByRole('img', { name: "Renter's signature" }).and(page.locator('img')).waitFor();
  await page.reload();
  await expect(field(zone(page, 'Front'), 'Note')).toHaveValue('Under the plate');
  await button(page, 'Save and create PDF').click();
  expect(await printed(page, 'checkout')).toMatchObject({
    images: 2,
    text: expect.stringContaining('Front Scratch Under the plate'),
  });

  await page.goto('/rentals');
  await button(page, /^<b>Zoë/).click();
  await button(page, 'Take the vehicle back').click();
  await fillIn(page, { Odometer: 2050, 'Fuel level': 50 });
  await noteDamage(page, 'Rear', 'Dent', 2);
  await button(page, 'Save and create PDF').click();
  expect((await printed(page, 'return')).text).toMatch(
    /Extra distance 250 km.*Front Scratch · Known Under the plate Rear Dent · New/,
  );

  await button(page, 'Settle up').click();
  await declineQuestion(page, 'Complete', /has no amount.*Rear: dent/s);
  await button(page, /^Rear: dent New since the checkout · 2 photos/).click();
  await fillIn(page, { Amount: 150 });
  await save(page);
  for (const amount of ['€717.50', '-€417.50', '€82.50']) await expect(shown(page, amount)).toBeVisible();
  await save(page, 'Complete');
  await button(page, 'Generate PDF').waitFor();
  await button(page, 'Closing PDF').click();
  expect(await printed(page, 'closing')).toMatchObject({
    images: 3,
    text: expect.stringMatching(
      /Total €717.50.*Given back to the renter €82.50.*Extra distance 250 km.*Fuel level 100% 50%.*Rear OK Dent · New/,
    ),
  });

  await page.goto('/rentals/income');
  await expect(shown(page, '€717.50')).toBeVisible();
  await button(page, 'Add payout').click();
  await fillIn(page, { 'Gross amount': 300, Fees: 75, Platform: '=Turo' });
  await save(page);
  await button(page, 'Profit').click();
  await expect(button(page, /^Clio · AB-123-CD Income €942.50 · costs €100.00 €842.50/)).toBeVisible();
  expect(await exported(page, 'Profit by vehicle (CSV)')).toMatch(/Clio,AB-123-CD,\d,942.50,100.00,842.50,EUR/);
  expect(await exported(page, 'All income (CSV)')).toContain("Payout,,'=Turo,,300.00,75.00,225.00,EUR");
  await button(page, 'Export').click();
  await button(page, 'Profit report (PDF)').click();
  expect((await printed(page, 'profit')).text).toMatch(/Total \d €942.50 €100.00 €842.50/);
});

test('two weeks paid, then changed to monthly: the other 1,500 falls due in three equal parts', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 12, 12) });
  await openWith(page, host, { path: '/rentals/form' });
  await fillIn(page, {
    'Renter name': 'First renter',
    'Start date': '2027-01-04',
    'End date': '2027-03-01',
    Price: 800,
  });
  await choose(page, 'Payment schedule', 'Weekly');
  await save(page);
  await button(page, 'Confirm').click();
  for (const paid of [1, 2]) {
    await button(page, 'Mark paid').click();
    await expect(button(page, 'Options for Payment')).toHaveCount(paid);
  }
  await pickFromMenu(page, 'First renter', 'Edit');
  await fillIn(page, { 'End date': '2027-05-04', Price: 1700 });
  await choose(page, 'Payment schedule', 'Monthly');
  await save(page);
  await expect(page.locator('body')).toContainText(
    [
      'Payments €100.00 4 Jan 2027 Paid €100.00 11 Jan 2027 Paid',
      '€500.00 4 Feb 2027 Due Mark paid €500.00 4 Mar 2027 Due €500.00 4 Apr 2027 Due',
      'Received €200.00',
    ].join(' '),
    { useInnerText: true },
  );
  await declineQuestion(page, 'Cancel contract', '€200.00 is already paid and stays as income', 'Keep it');
  await button(page, 'Options for First renter').click();
  await expect(button(page.getByRole('dialog'), 'Edit')).toBeVisible();
  await expect(button(page.getByRole('dialog'), 'Delete')).toBeHidden();
  await page.goto('/rentals');
  await expect(button(page, /^First renter/)).toContainText('€1,500.00 to pay');
});

test('a half-filled report is there each time that it is opened again', async ({ page }) => {
  const contract = aContract(car);
  await openWith(page, { ...host, contract: [contract] }, { path: `/rentals/${contract.id}` });
  await button(page, 'Checkout report').click();
  for (const level of ['75', '50']) {
    await fillIn(page, { 'Fuel level': level });
    await button(page, 'Back').click();
    await button(page, 'Checkout report').click();
    await expect(field(page, 'Fuel level')).toHaveValue(level);
  }
});

test('the list leads with what needs the host, who chases, extends and books a free car', async ({ page }) => {
  const [zoe, van] = [aVehicle({ name: 'Zoe', plate: 'JK-789-LM' }), aVehicle({ name: 'Van', plate: 'NP-012-QR' })];
  const overdue = aContract(car, { ...RATES, ...period(4, 2), renterName: 'Renter A', renterLicence: 'L-42' });
  const booked = aContract(zoe, { ...period(-30, -32), renterName: 'Renter B' });
  await page.addInitScript(() => (navigator.share = async ({ text }) => void (window.sharedText = text)));
  await openWith(page, {
    ...host,
    vehicle: [car, zoe, van],
    contract: [overdue, booked],
    instalment: [anInstalment(overdue), anInstalment(booked)],
    rentalRates: [someRates(van)],
  });
  await expect(button(page, /^Return, Clio · AB-123-CD .*Overdue/)).toBeVisible();
  await expect(button(page, '1 late payment €200.00')).toBeVisible();
  await button(page, 'Rentals today').click();
  await expect(button(page, /^Renter/)).toHaveText([/Renter A.*AB-123-CD.*Overdue€200.00 late/, /Renter B.*Booked/]);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('ab123');
  await expect(button(page, /^Renter/)).toHaveCount(1);

  await button(page, /^Renter A/).click();
  await button(page, 'Send a reminder').click();
  await expect
    .poll(() => page.evaluate(() => window.sharedText))
    .toContain('Hello Renter A, €200.00 for the rental of Clio');
  await button(page, 'Extend').click();
  await fillIn(page, { 'End date': daysAgo(-2) });
  await expect(field(page, 'Added price')).toHaveValue('400.00');
  await save(page);
  await expect(shown(page, 'Out')).toBeVisible();

  await page.goto('/rentals/form');
  await fillIn(page, { 'Renter name': 'ren', 'Start date': daysAgo(-29), 'End date': daysAgo(-31), Deposit: 250 });
  await button(page, 'Renter A').click();
  await expect(field(page, 'Licence number')).toHaveValue('L-42');
  await button(page, /^Vehicle/).click();
  await expect(page.getByRole('radio')).toHaveText([
    /Clio.*Free for these dates/,
    /Van.*Free for these dates/,
    /Zoe.*Booked/,
  ]);
  await page.getByRole('radio', { name: /^Van/ }).click();
  await expect(field(page, 'Price')).toHaveValue('200.00');
  await expect(field(page, 'Deposit')).toHaveValue('250');

  await page.clock.install({ time: new Date(`${daysAgo(-30)}T09:00`) });
  await page.goto('/');
  await expect(button(page, /^Pick-up, Zoe · JK-789-LM/)).toBeVisible();
});

test('what was signed is corrected beside the original; deleting asks, and erasing keeps the amounts', async ({
  page,
}) => {
  const contract = aContract(car);
  const report = [aReport(contract, { phase: 'return', date: '2025-06-05', odometer: km(54_500), signedAt: 1 })];
  await openWith(
    page,
    { ...host, contract: [contract], instalment: [anInstalment(contract)], report },
    { path: `/rentals/${contract.id}` },
  );
  await pickFromMenu(page, 'First renter', 'Edit');
  await fillIn(page, { Price: 250 });
  await saveAndAnswer(page, 'The agreed price stays €200.00. The difference of €50.00', 'Save');
  await button(page, 'Settle up').click();
  await save(page, 'Complete');

  await pickFromMenu(page, 'Return report', 'Add a correction');
  await fillIn(page, { Odometer: 5450, Note: 'A typo' });
  await save(page);
  await button(page, /^Return report/).click();
  expect((await printed(page, 'corrected')).text).toMatch(
    /Odometer 54,500 km.*Corrected on .* Odometer 5,450 km, not 54,500 km · A typo/,
  );

  await pickFromMenu(page, 'First renter', 'Delete');
  await expect(page.getByRole('dialog')).toContainText('Return report · 5 Jun 2025 Income · €250.00');
  await button(page, 'Cancel').click();
  await pickFromMenu(page, 'First renter', "Erase the renter's details");
  await button(page, 'Erase').click();
  await expect(shown(page, 'Erased renter')).toBeVisible();
  await page.goto('/rentals/income');
  await expect(button(page, /^Kept from the deposit .*Erased renter · Clio · AB-123-CD €250.00/)).toBeVisible();
});

test.describe('east of Greenwich', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('after a lapse a signed report opens, and a contract that is out is returned and completed', async ({
    page,
  }) => {
    const contract = aContract(car);
    await openWith(
      page,
      {
        vehicle: [car],
        contract: [contract],
        instalment: [anInstalment(contract, { paidAt: Date.UTC(2025, 5, 2, 20) })],
        report: [aReport(contract, { odometer: km(1000), signedAt: 1 })],
        entitlement: [premium({ plan: 'monthly', expiresAt: Date.UTC(2025, 5, 3) })],
      },
      { path: `/rentals/${contract.id}` },
    );
    await button(page, /^Checkout report/).click();
    expect((await printed(page, 'lapsed')).text).toContain('Odometer 1,000 km');
    await button(page, 'Take the vehicle back').click();
    await fillIn(page, { Odometer: 1200, 'Fuel level': 100 });
    await button(page, 'Save and create PDF').click();
    await button(page, 'Close').click();
    await button(page, 'Settle up').click();
    await save(page, 'Complete');
    await button(page, 'Generate PDF').waitFor();
    await page.goto('/rentals/income');
    await expect(button(page, /^Payment 3 Jun 2025/)).toBeVisible();
  });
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

test('a correction after settling says what the renter is owed, and a refund above what was paid asks', async ({
  page,
}) => {
  const settled = aContract(car, { ...period(9, 5), state: 'completed', settledOn: daysAgo(5) });
  const cancelled = aContract(car, { ...period(4, 2), state: 'cancelled' });
  const records = {
    contract: [settled, cancelled],
    instalment: [anInstalment(settled), anInstalment(cancelled)],
    payment: [settled, cancelled].map((contract) => aPayment(contract, { amount: 5000, date: daysAgo(9) })),
  };
  await openWith(page, { ...host, ...records }, { path: `/rentals/${settled.id}` });
  await button(page, /Card.*€50.00|€50.00.*Card/).click();
  await fillIn(page, { Amount: 95 });
  await saveAndAnswer(
    page,
    'gets €395.00 back, not €350.00. If you have paid that out already, give back another €45.00',
    'Save',
  );
  await expect(shown(page, '€395.00')).toBeVisible();

  await page.goto(`/rentals/${cancelled.id}`);
  await button(page, 'Add payment').waitFor();
  await expect(shown(page, /left of/)).toBeHidden();
  await button(page, 'Add payment').click();
  await expect(field(page, 'Amount')).toHaveValue('50.00');
  await fillIn(page, { Amount: 80 });
  await declineQuestion(page, 'Save', /This refund is €80.00, but the renter has paid €50.00/);
});
