import { twoCars } from '../../support/garage';
import { maintenanceRecords } from '../../support/maintenanceRecords';
import { aContract, aReading, premium } from '../../support/records';

/** A log with something on every screen, and the address of each screen. */
export function everyScreen() {
  const records = twoCars();
  const [car] = records.vehicle;
  const contract = aContract(car);
  const instalment = { ...aReading(car), contractId: contract.id, dueDate: '2025-06-01', amount: 20_000, paidAt: null };
  const serviceBook = maintenanceRecords(records);
  for (const [kind, list] of Object.entries(serviceBook)) records[kind] = [...(records[kind] ?? []), ...list];
  const paths = [
    ...[
      '/papers',
      '/papers/form',
      '/tires/form',
      '/reminder/copy',
      '/garages/form',
      `/maintenance?id=${serviceBook.job[0].id}`,
    ],
    ...['tires', 'service-history'].map((name) => `/${name}?vehicleId=${car.id}`),
    ...[
      '/',
      '/vehicles',
      '/reminders',
      '/statistics',
      '/more',
      '/deleted',
      '/settings',
      '/privacy',
      '/premium',
      '/trends',
      '/statistics?kind=year',
      '/budget',
      '/monthly-report',
      '/ownership',
      `/ownership/${car.id}`,
      `/vehicle/sale?id=${car.id}`,
      '/export',
      '/nowhere',
    ],
    ...[
      '/garages',
      '/garages/favourites',
      '/widgets',
      '/import',
      '/my-data',
      '/sign-in',
      '/register',
      '/account/email',
      '/account/password',
      '/forgot-password',
    ],
    ...['fuel', 'maintenance', 'expenses', 'rentals'].map((tab) => `/vehicle/${car.id}?tab=${tab}`),
    ...[
      `/vehicle/form?id=${car.id}`,
      `/fuel?id=${records.fill[0].id}`,
      '/expense',
      '/maintenance',
      '/odometer',
      '/costs?category=fuel',
      `/series?id=${records.series[0].id}`,
    ],
    ...['form', 'starter', 'history', records.reminder[1].id].map((name) => `/reminder/${name}`),
    ...[
      'form',
      'income',
      'lessor',
      'profit',
      'rates',
      'payout',
      ...['settle', 'extend', 'payment', 'charge'].map((name) => `${name}?contractId=${contract.id}`),
      contract.id,
      `report?contractId=${contract.id}&phase=checkout`,
    ].map((name) => `/rentals/${name}`),
  ];
  return {
    records: {
      ...records,
      contract: [contract],
      instalment: [instalment],
      entitlement: [premium({ plan: 'yearly', expiresAt: Date.now() + 1e9 })],
    },
    paths,
  };
}

export async function visit(page, path) {
  await page.goto(path);
  await page.getByRole('main').getByText(/\w/).first().waitFor();
  // A screen's lists and charts follow its first words.
  await page.waitForTimeout(200);
  await page.evaluate(() => document.fonts.ready);
}
