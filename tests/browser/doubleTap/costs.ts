import { aVehicle } from '../../support/records';
import { button, expect, fillIn, shown } from '../support/app';
import { inSheet, pressAll, pressInMenu } from '../support/pressing';
import { save } from '../support/steps';

export default function costs() {
  const car = aVehicle();
  async function typeBudget(page, amount) {
    await pressAll(page, /^(Set a|Change the) budget/);
    await fillIn(page, { 'Yearly budget': amount });
    return button(page, 'Save');
  }
  async function typeSale(page) {
    await pressInMenu(page, 'Clio', 'Sell');
    await fillIn(page, { 'Sale price': 900 });
    return button(page, 'Save');
  }
  async function askToTakeBack(page) {
    await pressAll(page, 'Take back the sale');
    return inSheet(page, 'Take back the sale');
  }
  const isInUse = (page) => expect(button(page, 'Add fuel')).toBeVisible();

  return {
    records: { vehicle: [car] },
    actions: [
      {
        name: 'Save a budget',
        path: '/statistics',
        ready: (page, round) => typeBudget(page, 100 + round),
        once: (page, round) => expect(shown(page, `€${100 + round} under`)).toBeVisible(),
      },
      {
        name: 'Delete a budget',
        async ready(page) {
          await pressAll(page, /^Change the budget/);
          return button(page, 'Delete');
        },
        async once(page) {
          await expect(button(page, 'Set a budget')).toBeVisible();
          await pressAll(page, 'Undo');
        },
      },
      {
        name: 'Sell',
        path: `/vehicle/${car.id}`,
        ready: typeSale,
        async once(page) {
          await pressAll(page, 'Undo');
          await isInUse(page);
        },
      },
      {
        name: 'Take back a sale',
        async ready(page) {
          await typeSale(page);
          await save(page);
          return askToTakeBack(page);
        },
        once: isInUse,
      },
    ],
  };
}
