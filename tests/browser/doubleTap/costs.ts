import { aVehicle } from '../../support/records';
import { button, expect, fillIn, shown } from '../support/app';
import { pickFromMenu, save } from '../support/steps';

export default function costs() {
  const car = aVehicle();
  const inDialog = (page, name) => button(page.getByRole('dialog'), name);
  async function typeBudget(page, amount) {
    await button(page, /^(Set a|Change the) budget/).click();
    await fillIn(page, { 'Yearly budget': amount });
    return button(page, 'Save');
  }
  async function typeSale(page) {
    await pickFromMenu(page, 'Clio', 'Sell');
    await fillIn(page, { 'Sale price': 900 });
    return button(page, 'Save');
  }
  async function askToTakeBack(page) {
    await button(page, 'Take back the sale').click();
    return inDialog(page, 'Take back the sale');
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
          await button(page, /^Change the budget/).click();
          return button(page, 'Delete');
        },
        async once(page) {
          await expect(button(page, 'Set a budget')).toBeVisible();
          await button(page, 'Undo').click();
        },
      },
      {
        name: 'Sell',
        path: `/vehicle/${car.id}`,
        ready: typeSale,
        async once(page) {
          await button(page, 'Undo').click();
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
