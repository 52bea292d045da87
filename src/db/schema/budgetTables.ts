import { sqliteTable } from 'drizzle-orm/sqlite-core';

import { int, key, ofVehicle } from './columns';

export const budget = sqliteTable('budget', { ...key(), amount: int() });

export const vehicleBudgets = sqliteTable('vehicleBudgets', { ...ofVehicle(), amount: int() });
