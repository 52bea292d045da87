import { aContract, aVehicle, premium } from '../support/records';
import { button, expect, field, fillIn, openTab, openWith, shown, test } from './support/app';
import { save } from './support/steps';

const cars = (count) => Array.from({ length: count }, (_, index) => aVehicle({ name: `Car ${index + 1}` }));
const FULL = /^The free plan holds 2 vehicles/;

test('acceptance check 1: Free tier limit', async ({ page }) => {
  await openWith(page, { vehicle: cars(2) }, { path: '/vehicles' });
  await button(page, 'Add vehicle').click();
  await expect(shown(page, FULL)).toBeVisible();
  await expect(shown(page, /takes no money/)).toBeVisible();
  await button(page, 'Restore').click();
  await expect(page.getByRole('status')).toContainText('no active plan');
  await button(page, 'Back').click();
  await expect(shown(page, 'Free plan is full')).toBeVisible();
  await expect(button(page, /^Car \d/)).toHaveCount(2);
});

test('acceptance check 12: Lapsed premium', async ({ page }) => {
  const vehicle = cars(5);
  await openWith(
    page,
    {
      vehicle,
      contract: [aContract(vehicle[0])],
      entitlement: [premium({ plan: 'yearly', expiresAt: Date.now() - 1 })],
    },
    { path: '/vehicles' },
  );
  await expect(button(page, /^Car \d/)).toHaveCount(5);
  await button(page, /^Car 5/).click();
  await expect(button(page, 'Add fuel')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Add vehicle').click();
  await expect(shown(page, FULL)).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'More');
  await button(page, 'Rentals').click();
  await expect(shown(page, 'Rentals are part of Premium')).toBeVisible();
  await button(page, 'See your existing contracts').click();
  await button(page, /^First renter/).click();
  await expect(shown(page, '€500.00')).toBeVisible();
  await button(page, 'Generate PDF').click();
  await expect(button(page, 'Get Premium')).toBeVisible();
});

test('a link to the form meets the Paywall, and a purchase carries on into the form', async ({ page }) => {
  await openWith(page, { vehicle: cars(2) }, { path: '/vehicle/form' });
  await expect(field(page, 'Make')).toBeHidden();
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await button(page, 'Get Premium').click();
  await fillIn(page, { Make: 'Fiat' });
  await save(page);
  await page.goto('/settings');
  await expect(button(page, /^Plan Monthly, until \d+ \w+ \d{4}/)).toBeVisible();
});

test('un-archiving needs a place, and carries on after a purchase', async ({ page }) => {
  const old = aVehicle({ archived: true });
  await openWith(page, { vehicle: [...cars(2), old] }, { path: `/vehicle/${old.id}` });
  await button(page, 'Un-archive').click();
  await expect(shown(page, FULL)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('status')).toContainText('This needs Premium');
  await button(page, 'Un-archive').click();
  await button(page, 'Get Premium').click();
  await expect(button(page, 'Add fuel')).toBeVisible();
});

test('a lapse while the form is open keeps what was typed', async ({ page }) => {
  const expiresAt = Date.now() + 3_600_000;
  await openWith(
    page,
    { vehicle: cars(2), entitlement: [premium({ plan: 'monthly', expiresAt })] },
    { path: '/vehicle/form' },
  );
  await fillIn(page, { Make: 'Fiat', Model: 'Panda' });
  await page.evaluate((later) => void (Date.now = () => later), expiresAt + 1);
  await button(page, 'Save').click();
  await button(page, /Premium$/).click();
  await expect(shown(page, 'Fiat Panda')).toBeVisible();
});
