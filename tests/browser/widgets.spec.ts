import { dayOf, plusDays } from '@/domain/measures/calendar';

import { anExpense, aReminder, aVehicle, km } from '../support/records';
import { button, choose, expect, openWith, shown, test } from './support/app';

const storedTitles = (page) =>
  page.evaluate(() => Object.values(JSON.parse(localStorage.widgets ?? '{}')).map(([card]) => card.title));

test('acceptance check 11: Language (widgets)', async ({ page }) => {
  const today = dayOf(Date.now());
  const car = aVehicle({ initialOdometer: km(29_600) });
  const records = {
    vehicle: [car],
    expense: [anExpense(car, { date: today, amount: 31_240 })],
    reminder: [aReminder(car, { date: plusDays(today, -40), intervalDays: 30 })],
  };
  await openWith(page, records, { path: '/settings' });
  await expect.poll(() => storedTitles(page)).toEqual(['Upcoming maintenance', 'Monthly expenses', 'Clio']);

  await button(page, 'Widgets').click();
  for (const [card, route] of [
    [/^Upcoming maintenance Oil change Overdue/, '/reminders'],
    [/^Monthly expenses €312\.40 .* all vehicles/, '/statistics'],
    [/^Clio 29,600.km Oil change/, `/vehicle/${car.id}`],
  ]) {
    await button(page, card).click();
    await expect(page).toHaveURL(route);
    await page.goto('/widgets');
  }

  await page.goto('/settings');
  await choose(page, 'Language', 'Italiano');
  await expect.poll(() => storedTitles(page)).toEqual(['Prossime manutenzioni', 'Spese del mese', 'Clio']);
  await button(page, /^Widget/).click();
  await expect(shown(page, 'Spese del mese')).toBeVisible();
});
