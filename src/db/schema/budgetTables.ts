import { sqliteTable } from '@/libraries/drizzle';

import { int, key, ofVehicle } from './columns';

export const budget = sqliteTable('budget', { ...key(), amount: int() });

export const vehicleBudgets = sqliteTable('vehicleBudgets', { ...ofVehicle(), amount: int() });
