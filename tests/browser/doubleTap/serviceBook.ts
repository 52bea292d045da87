import { aJob, aReminder, aSeries, aVehicle } from '../../support/records';
import { button, expect, fillIn, shown } from '../support/app';
import { daysAgo } from '../support/steps';

export default function serviceBook() {
  const car = aVehicle();
  const insurance = aReminder(car, { type: 'insurance', date: daysAgo(200), intervalMonths: 1 });
  const grows = (rows) => (page, round) => expect(rows(page)).toHaveCount(round + 1);
  const added = (name, path, rows, values = {}) => ({
    name,
    path,
    async ready(page) {
      await button(page, name).click();
      await fillIn(page, values);
      return button(page, 'Save');
    },
    once: grows(rows),
  });
  const groups = (name) => (page) => page.getByRole('group', { name });

  return {
    records: {
      vehicle: [car],
      reminder: [insurance],
      job: ['Ace', 'Best', 'City'].map((garage) => aJob(car, { garage })),
      series: [aSeries(car, { startDate: daysAgo(200) })],
    },
    actions: [
      {
        name: 'Mark a monthly insurance done',
        path: `/reminder/${insurance.id}`,
        ready: (page) => button(page, 'Mark done'),
        async once(page) {
          await button(page, 'Close').click();
          await expect(shown(page, 'Reminders that you mark done are listed here.')).toBeVisible();
        },
      },
      {
        name: 'Confirm its payment',
        async ready(page) {
          await button(page, 'Mark done').click();
          return button(page, /logged on/).first();
        },
        once: grows((page) => button(page, /^Insurance.*€50\.00/)),
      },
      added('Add paper', '/papers', groups('Registration')),
      added('Add tire set', `/tires?vehicleId=${car.id}`, groups('Summer tires')),
      added('Add garage', '/garages/favourites', (page) => page.getByRole('checkbox'), { Name: 'Corner garage' }),
      {
        name: 'Join a typed name to a garage',
        async ready(page) {
          await button(page, /1 visit/)
            .first()
            .click();
          return button(page, /^It is /).first();
        },
        once: (page, round) => expect(button(page, /1 visit/)).toHaveCount(2 - round),
      },
      {
        name: 'Star a garage',
        ready: (page) => button(page, /^Add .* to favourites/).last(),
        once: grows((page) => button(page, /^Remove .* from favourites/)),
      },
    ],
  };
}
