import { aFill, aVehicle, km } from '../../support/records';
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

export default function entries() {
  const car = aVehicle();
  const tab = (name) => `/vehicle/${car.id}?tab=${name}`;
  const fills = (page) => button(page, /^Options for .* · \d+\.00.L/);

  const fullTank = (page) => page.getByRole('switch', { name: 'Full tank' });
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
        ready: (page, round) =>
          filledForm(page, 'Add fuel', { Odometer: 2000 + 500 * round, Volume: 40, 'Total price': 70 }),
        once: countIs(fills, [4, 5, 6]),
      },
      {
        name: "Open a low row's menu",
        writes: 0,
        ready: (page) => fills(page).last(),
        async once(page) {
          await expect(inSheet(page, 'Delete')).toBeVisible();
          await pressAll(page, 'Close');
          await expect(fills(page)).toHaveCount(6);
        },
      },
      {
        name: "A sheet's backdrop",
        writes: 0,
        async ready(page) {
          await press(fills(page).first());
          return page.getByRole('dialog').locator('[tabindex="-1"]').last();
        },
        async once(page) {
          await expect(page.getByRole('dialog')).toBeHidden();
          await expect(fills(page)).toHaveCount(6);
        },
      },
      {
        name: 'The bin in a form, then Undo',
        async ready(page) {
          await pressInMenu(page, /^Options for .*L$/, 'Edit');
          return binInForm(page);
        },
        once: goesAndReturns(fills, 6),
      },
      {
        name: 'Undo',
        async ready(page) {
          await pressInMenu(page, /^Options for .*L$/, 'Delete');
          return button(page, 'Undo');
        },
        once: countIs(fills, [6, 6, 6]),
      },
      ...[
        [5, 4, 3],
        [2, 1, 0],
      ].map((counts) => ({
        name: 'Delete in a menu',
        ready: (page) => menuAction(page, /^Options for .*L$/, 'Delete'),
        once: countIs(fills, counts),
      })),
      { name: 'Put back', path: '/deleted', ready: (page) => deleted(page).first(), once: countIs(deleted, [5, 4, 3]) },
      {
        name: 'Delete now',
        writes: 0,
        ready: (page) => menuAction(page, /^Delete now$/, 'Delete'),
        once: countIs(deleted, [2, 1, 0]),
      },
      {
        name: 'Save an expense',
        path: tab('expenses'),
        ready: (page) => filledForm(page, 'Add expense', { Amount: 12 }),
        once: countIs((page) => button(page, 'Options for Other'), [1, 2, 3]),
      },
      ...[fullTank, (page) => shown(page, 'Full tank')].map((control, index) => ({
        name: ["A form's switch", "A switch's label"][index],
        path: index === 0 && '/fuel',
        writes: 0,
        ready: control,
        once: (page, round) => expect(fullTank(page)).toBeChecked({ checked: (index + round) % 2 === 1 }),
      })),
      {
        name: 'Update the odometer',
        path: '/',
        ready: (page, round) => filledForm(page, /^Update odometer/, { Odometer: 5000 + round }),
        async once(page, round) {
          await pressAll(page, /^Update odometer/);
          await expect(button(page, /^Options for 5,00/)).toHaveCount(round + 1);
          await pressAll(page, 'Back');
        },
      },
      {
        name: 'Take the likely price',
        path: tab('fuel'),
        async ready(page, round) {
          await press(
            await filledForm(page, 'Add fuel', { Odometer: 5500 + 500 * round, Volume: 41, 'Price per litre': 175 }),
          );
          return inSheet(page, /^Use 1\.75/);
        },
        once: countIs((page) => button(page, /^Options for .* · 41\.00.L/)),
      },
    ],
  };
}
