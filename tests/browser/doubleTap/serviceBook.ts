import { aJob, aReminder, aSeries, aVehicle } from '../../support/records';
import { button, expect, shown } from '../support/app';
import {
  binInForm,
  countIs,
  filledForm,
  goesAndReturns,
  inSheet,
  menuAction,
  press,
  pressAll,
  pressInMenu,
} from '../support/pressing';
import { daysAgo } from '../support/steps';

export default function serviceBook() {
  const car = aVehicle();
  const insurance = aReminder(car, { type: 'insurance', date: daysAgo(200), intervalMonths: 1 });
  const added = (name, path, rows, values = {}) => ({
    name,
    path,
    ready: (page) => filledForm(page, name, values),
    once: countIs(rows),
  });
  const binned = (name, opener, rows) => ({
    name: `The bin in the form of ${name}`,
    async ready(page) {
      await opener(page);
      return binInForm(page);
    },
    once: goesAndReturns(rows, 3),
  });
  const garages = (page) => page.getByRole('checkbox');
  const openGarage = (page) => press(button(page, /^Corner garage/).first());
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
        writes: 0,
        ready: (page) => button(page, 'Mark done'),
        async once(page) {
          await pressAll(page, 'Close');
          await expect(shown(page, 'Reminders that you mark done are listed here.')).toBeVisible();
        },
      },
      {
        name: 'Confirm its payment',
        async ready(page) {
          await pressAll(page, 'Mark done');
          return button(page, /logged on/).first();
        },
        once: countIs((page) => button(page, /^Insurance.*€50\.00/)),
      },
      added('Add paper', '/papers', groups('Registration')),
      binned('a paper', (page) => pressInMenu(page, 'Registration', 'Edit'), groups('Registration')),
      {
        name: 'Renew a paper',
        async ready(page) {
          await pressInMenu(page, 'Registration', 'Renew');
          return button(page, 'Save');
        },
        once: countIs(groups('Registration'), [4, 5, 6]),
      },
      {
        name: 'Delete a paper',
        ready: (page) => menuAction(page, 'Registration', 'Delete'),
        once: countIs(groups('Registration'), [5, 4, 3]),
      },
      added('Add tire set', `/tires?vehicleId=${car.id}`, groups('Summer tires')),
      binned('a tire set', (page) => press(button(page, /^Summer tires/).first()), groups('Summer tires')),
      added('Add garage', '/garages/favourites', garages, { Name: 'Corner garage' }),
      binned('a garage', (page) => openGarage(page).then(() => pressAll(page, 'Edit')), garages),
      {
        name: 'Join a typed name to a garage',
        async ready(page) {
          await press(button(page, /1 visit/).first());
          return button(page, /^It is /).first();
        },
        once: (page, round) => expect(button(page, /1 visit/)).toHaveCount(2 - round),
      },
      {
        name: 'Star a garage',
        ready: (page) => button(page, /^Add .* to favourites/).last(),
        once: countIs((page) => button(page, /^Remove .* from favourites/)),
      },
      {
        name: "The star in a garage's sheet",
        async ready(page, round) {
          if (round === 0) await openGarage(page);
          return inSheet(page, /favourites$/);
        },
        once: (page, round) =>
          expect(inSheet(page, round === 1 ? 'Remove from favourites' : 'Add to favourites')).toBeVisible(),
      },
    ],
  };
}
