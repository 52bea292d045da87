import { integer, text } from '@/libraries/drizzle';

export const int = () => integer().notNull();
export const str = <T extends string = string>() => text().$type<T>().notNull();
export const flag = () => integer({ mode: 'boolean' }).notNull();
export const json = <T>() => text({ mode: 'json' }).$type<T>().notNull();
export const key = () => ({ id: text().primaryKey() });
export const optionalJson = <T>() => text({ mode: 'json' }).$type<T>();
export const ofVehicle = () => ({ ...key(), vehicleId: str() });
