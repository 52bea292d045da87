import * as z from '../../libraries/zod';
import * as field from '../records/fields';
import { recordId } from '../records/fields';

export const budgetSchemas = {
  /** A yearly amount for all vehicles. */
  budget: z.object({ amount: field.cents }),
  vehicleBudget: z.object({ vehicleId: recordId, amount: field.cents }),
};
