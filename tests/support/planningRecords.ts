import { derivedId, SINGLETON_IDS } from '@/domain/records/ids';

/** Joins `everyRecord`, whose records it may refer to. */
export const planningRecords = ({ vehicle: [car] }) => ({
  budget: [{ id: SINGLETON_IDS.budget, amount: 400_000 }],
  vehicleBudget: [{ id: derivedId(car.id, 'budget'), vehicleId: car.id, amount: 250_000 }],
});
