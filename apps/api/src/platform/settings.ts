import { z } from 'zod';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const addressSchema = z
  .url({ protocol: /^https?$/, error: 'must be an https address', abort: true })
  .refine(
    (address) => address.startsWith('https:') || LOOPBACK_HOSTS.includes(new URL(address).hostname),
    'must use https, unless it is on loopback',
  );

const listSchema = z.string().transform((list) =>
  list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must list SHA-256 fingerprints, like AB:CD:…');

export const serverSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  PUBLIC_URL: addressSchema.transform((address) => address.replace(/\/$/, '')),
  APP_STORE_URL: addressSchema.optional(),
  PLAY_STORE_URL: addressSchema.optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'must be 10 capitals or digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: listSchema.pipe(z.array(fingerprintSchema)).optional(),
  MEDIA_DIR: z.string(),
  OIDC_ISSUER: addressSchema,
  OIDC_CLIENT_ID: listSchema.pipe(z.array(z.string()).min(1, 'must name a client')),
  NEWS_FEEDS: listSchema.pipe(z.array(addressSchema)).default([]),
  TRUSTED_PROXIES: listSchema
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP ranges')))
    .default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Settings = z.infer<typeof serverSettingsSchema>;

/** Stops the process, naming each setting at fault. An empty setting counts as missing. */
export function readSettingsOrExit<Parsed>(schema: z.ZodType<Parsed>): Parsed {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;

  for (const issue of result.error.issues) {
    const name = String(issue.path[0]);
    console.error(name in given ? `${name}: ${issue.message}` : `${name} is not set`);
  }
  process.exit(1);
}
