import { randomUUID } from 'node:crypto';

import { newPiece } from '@/domain/maintenance/workPieces';

import { aJob, aReminder, km } from './records';

/** A job with these pieces of work. */
export const aVisit = (vehicle, pieces, fields = {}) =>
  aJob(vehicle, { type: pieces[0].type, work: pieces.map((piece, key) => newPiece({ key, ...piece })), ...fields });

export const aPaper = (vehicle, fields = {}) => ({
  id: randomUUID(),
  vehicleId: vehicle.id,
  type: 'insurance',
  title: '',
  number: '',
  note: '',
  addedOn: '2025-01-01',
  expiresOn: null,
  renewsId: null,
  ...fields,
});

export const aTireSet = (vehicle, fields = {}) => ({
  id: randomUUID(),
  vehicleId: vehicle.id,
  name: 'Summer',
  season: 'summer',
  size: '',
  storage: '',
  note: '',
  boughtOn: null,
  fittedAt: null,
  retired: false,
  ...fields,
});

export const anOwnGarage = (fields = {}) => ({
  id: randomUUID(),
  name: 'Corner garage',
  phone: '',
  lat: null,
  lng: null,
  starred: true,
  services: [],
  hours: '',
  address: '',
  ...fields,
});

/** Joins `everyRecord`, whose records it may refer to. */
export function maintenanceRecords({ vehicle: [car] }) {
  const garage = anOwnGarage({ phone: '01632 960000', lat: 52.6, lng: 1.3, services: ['tires'] });
  const winter = aTireSet(car, {
    name: 'Winter',
    season: 'winter',
    size: '205/55 R16',
    boughtOn: '2025-01-25',
    fittedAt: km(100),
  });
  const expired = aPaper(car, { number: 'P-1' });
  const paper = aPaper(car, { number: 'P-2', expiresOn: '2026-01-01', renewsId: expired.id });
  const pieces = [
    { type: 'tires', tireSetId: winter.id },
    { type: 'repair', title: 'Exhaust', note: 'Rear box', cost: 0 },
  ];
  return {
    ownGarage: [garage],
    tireSet: [winter],
    paper: [expired, paper],
    reminder: [aReminder(car, { type: 'insurance', dueDate: paper.expiresOn, paperId: paper.id })],
    job: [
      aVisit(car, pieces, { date: '2025-01-25', cost: 0, costSummed: true, garage: garage.name, garageId: garage.id }),
    ],
  };
}
