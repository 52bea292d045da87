import { budgetChanges } from './budgets';
import { entryChanges } from './entries';
import { fuelChanges } from './fuel';
import { maintenanceChanges } from './maintenance';
import { rentalChanges } from './rentals';
import { syncChanges } from './sync';

export const secondSchema = [
  syncChanges,
  entryChanges,
  fuelChanges,
  maintenanceChanges,
  budgetChanges,
  rentalChanges,
].join('');
