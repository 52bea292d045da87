import * as z from 'zod';

const schema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z.string().optional(),
});

export type ServerSettings = z.infer<typeof schema>;

export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}
