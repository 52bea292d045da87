import { aFill, aVehicle, km } from '../../support/records';
import { button, expect, fillIn } from '../support/app';
import { daysAgo, pickFromMenu } from '../support/steps';

const menuButton = async (page, row, action) => {
  await button(page, row).first().click();
  return button(page.getByRole('dialog'), action);
};

export default function entries() {
  const car = aVehicle();
  const tab = (name) => `/vehicle/${car.id}?tab=${name}`;
  const fills = (page) => button(page, /^Options for .* · \d+\.00.L/);
  const countIs = (rows, counts) => (page, round) => expect(rows(page)).toHaveCount(counts[round]);
  const filledIn = (opener, values) => async (page, round) => {
    await button(page, opener).click();
    await fillIn(page, values(round));
    return button(page, 'Save');
  };
  const deleted = (page) => button(page, 'Put back');

  return {
    records: {
      vehicle: [car],
      fill: [1, 2, 3].map((step) => aFill(car, { date: daysAgo(10 - step), odometer: km(500 * step) })),
    },
    actions: [
      {
        name: 'Save a fill-up',
        path: tab('fuel'),
        ready: filledIn('Add fuel', (round) => ({ Odometer: 2000 + 500 * round, Volume: 40, 'Total price': 70 })),
        once: countIs(fills, [4, 5, 6]),
      },
      {
        name: "Open a low row's menu",
        ready: (page) => fills(page).last(),
        async once(page) {
          await expect(button(page.getByRole('dialog'), 'Delete')).toBeVisible();
          await button(page, 'Close').click();
          await expect(fills(page)).toHaveCount(6);
        },
      },
      {
        name: 'The bin in a form, then Undo',
        async ready(page) {
          await (await menuButton(page, /^Options for .*L$/, 'Edit')).click();
          return button(page, 'Delete');
        },
        async once(page) {
          await expect(fills(page)).toHaveCount(5);
          await button(page, 'Undo').click();
          await expect(fills(page)).toHaveCount(6);
        },
      },
      {
        name: 'Undo',
        async ready(page) {
          await pickFromMenu(page, /^Options for .*L$/, 'Delete');
          return button(page, 'Undo');
        },
        once: countIs(fills, [6, 6, 6]),
      },
      ...[
        [5, 4, 3],
        [2, 1, 0],
      ].map((counts) => ({
        name: 'Delete in a menu',
        ready: (page) => menuButton(page, /^Options for .*L$/, 'Delete'),
        once: countIs(fills, counts),
      })),
      { name: 'Put back', path: '/deleted', ready: (page) => deleted(page).first(), once: countIs(deleted, [5, 4, 3]) },
      {
        name: 'Delete now',
        ready: (page) => menuButton(page, 'Delete now', 'Delete'),
        once: countIs(deleted, [2, 1, 0]),
      },
      {
        name: 'Save an expense',
        path: tab('expenses'),
        ready: filledIn('Add expense', () => ({ Amount: 12 })),
        once: countIs((page) => button(page, 'Options for Other'), [1, 2, 3]),
      },
      {
        name: 'Update the odometer',
        path: '/',
        ready: filledIn(/^Update odometer/, (round) => ({ Odometer: 5000 + round })),
        async once(page, round) {
          await button(page, /^Update odometer/).click();
          await expect(button(page, /^Options for 5,00/)).toHaveCount(round + 1);
          await button(page, 'Back').click();
        },
      },
    ],
  };
}
