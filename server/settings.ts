import * as z from 'zod';

const list = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const schema = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z.string().optional(),
    TRUSTED_PROXIES: list.optional(),
    CORS_ORIGINS: list.optional(),
    QUOTA_MB: z.coerce.number().positive().default(1024),
    MIN_FREE_MB: z.coerce.number().min(0).default(64),
    SIGN_INS_A_MINUTE: z.coerce.number().int().positive().default(30),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().optional(),
    GOOGLE_CLIENT_ID: z.string().optional(),
    GOOGLE_KEYS_URL: z.url().default('https://www.googleapis.com/oauth2/v3/certs'),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z.string().optional(),
    APPLE_URL: z.url().default('https://appleid.apple.com'),
  })
  .refine((set) => !set.SMTP_URL || set.MAIL_FROM, 'SMTP_URL needs MAIL_FROM')
  .refine(
    (set) => !set.APPLE_CLIENT_ID || (set.APPLE_TEAM_ID && set.APPLE_KEY_ID && set.APPLE_PRIVATE_KEY),
    'APPLE_CLIENT_ID needs APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY',
  );

export type ServerSettings = z.infer<typeof schema>;

export function readSettings(environment: Record<string, string | undefined>): ServerSettings {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}
