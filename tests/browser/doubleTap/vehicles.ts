import { aFill, aSeries, aVehicle, km } from '../../support/records';
import { button, expect, fillIn, shown } from '../support/app';
import { daysAgo, pickFromMenu, today } from '../support/steps';

// The last three tanks go twice as far as the others.
const ODOMETERS = [500, 1000, 1500, 2000, 2500, 3000, 4000, 5000, 6000];

export default function vehicles() {
  const car = aVehicle();
  const inDialog = (page, name) => button(page.getByRole('dialog'), name);
  async function archiveButton(page) {
    await pickFromMenu(page, 'Clio', 'Archive');
    await inDialog(page, 'Cancel').waitFor();
    return inDialog(page, 'Archive');
  }
  const fiatsAre = async (page, count) => {
    await expect(button(page, 'Add vehicle')).toBeVisible();
    await expect(button(page, /^Fiat/)).toHaveCount(count);
  };

  return {
    records: {
      vehicle: [car],
      series: [aSeries(car, { startDate: daysAgo(1) })],
      fill: ODOMETERS.map((odometer, index) => aFill(car, { date: daysAgo(20 - index), odometer: km(odometer) })),
    },
    actions: [
      {
        name: 'Buy Premium',
        path: '/settings',
        async ready(page) {
          await button(page, /^Plan/).click();
          return button(page, /^(Get|Extend) Premium$/);
        },
        once: (page, round) =>
          expect(button(page, /^Plan Yearly/)).toContainText(String(Number(today.slice(0, 4)) + round + 1)),
      },
      {
        name: 'Save a vehicle',
        path: '/vehicles',
        async ready(page) {
          await button(page, 'Add vehicle').click();
          await fillIn(page, { Make: 'Fiat' });
          return button(page, 'Save');
        },
        async once(page, round) {
          await expect(button(page, 'Options for Fiat')).toBeVisible();
          await button(page, 'Back').click();
          await fiatsAre(page, round + 1);
        },
      },
      {
        name: 'Delete a vehicle',
        async ready(page) {
          await button(page, /^Fiat/).first().click();
          await pickFromMenu(page, 'Fiat', 'Delete vehicle');
          return inDialog(page, 'Delete');
        },
        once: (page, round) => fiatsAre(page, 2 - round),
      },
      {
        name: 'Answer a doubtful tank',
        path: `/vehicle/${car.id}`,
        ready: (page, round) => button(page, round === 1 ? 'I missed one' : "It's right").first(),
        async once(page, round) {
          await expect(button(page, 'Edit vehicle')).toBeVisible();
          await expect(button(page, "It's right")).toHaveCount(2 - round);
        },
      },
      {
        name: "Save a recurring expense's edit, then Undo",
        path: `/vehicle/${car.id}?tab=expenses`,
        async ready(page) {
          await button(page, /^Insurance Monthly · next/).click();
          await fillIn(page, { Amount: 60 });
          await button(page, 'Save').click();
          return inDialog(page, 'Continue');
        },
        async once(page) {
          await expect(shown(page, '€60.00')).toBeVisible();
          await button(page, 'Undo').click();
          await expect(button(page, /^Insurance Monthly · next/)).toContainText('€50.00');
        },
      },
      {
        name: 'Archive',
        ready: archiveButton,
        async once(page) {
          await button(page, 'Un-archive').click();
          await inDialog(page, 'Resume').click();
        },
      },
      {
        name: 'Un-archive',
        async ready(page) {
          await (await archiveButton(page)).click();
          return button(page, 'Un-archive');
        },
        async once(page) {
          await inDialog(page, 'Resume').click();
          await expect(page.getByRole('dialog')).toBeHidden();
          await expect(button(page, /^Insurance Monthly · next/)).toHaveCount(1);
        },
      },
    ],
  };
}
