import type * as z from '../../libraries/zod';
import { metres, metresAhead } from './fields';

type Parts = { innerType?: z.ZodMiniType; element?: z.ZodMiniType; shape?: Record<string, z.ZodMiniType> };

/** The value with each distance that its schema has, however deep, passed through `change`. */
export function mapDistances<T>(schema: z.ZodMiniType, value: T, change: (stored: number) => number): T {
  if (value === null) return value;
  if (schema === metres || schema === metresAhead) return change(value as number) as T;
  const { innerType, element, shape } = schema.def as Parts;
  if (innerType) return mapDistances(innerType, value, change);
  if (element) return (value as unknown[]).map((item) => mapDistances(element, item, change)) as T;
  if (!shape) return value;
  const fields = Object.entries(shape).map(([name, part]) => [
    name,
    mapDistances(part, (value as Record<string, unknown>)[name], change),
  ]);
  return { ...value, ...Object.fromEntries(fields) } as T;
}
