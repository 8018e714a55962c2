import { resolve } from 'node:path';
import { z } from 'zod';

/** A fault in how the server was set up. It is shown to the operator as a message, without a stack. */
export class SetupError extends Error {}

const url = (protocol: RegExp, example: string): z.ZodURL => z.url({ protocol, error: `must look like ${example}` });

const commaList = (value: string): string[] => value.split(',').map((item) => item.trim().toLowerCase());
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const variables = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: url(/^https?$/, 'https://club.example.org')
    .refine((value) => URL.parse(value)?.pathname === '/', 'must be an address without a path')
    .optional(),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.org').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  PRINT_MAIL: z.stringbool('must be true or false').default(false),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'must be a public token (pk.…), since members’ devices get it').optional(),
  STORAGE_PER_USER_GB: z.coerce.number('must be a number').positive().default(5),
  CLUB_FOUNDERS: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .refine(
      (list) => commaList(list).every((item) => proxyAddress.safeParse(item).success),
      'must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | null;
  publicUrl: string;
  smtpUrl: string | null;
  mailFrom: string;
  mapboxToken: string | null;
  storagePerUserBytes: number;
  /** The addresses that may create clubs, or null for everyone. */
  clubFounders: string[] | null;
  trustedProxies: string[];
  logLevel: string;
  demo: boolean;
}

const isLoopback = (address: string): boolean => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(address).hostname);

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = variables.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new SetupError(parsed.error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join('\n'));
  }
  const env = parsed.data;
  const publicUrl = new URL(env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).origin;
  if (!env.SMTP_URL && !env.PRINT_MAIL && !isLoopback(publicUrl)) {
    throw new SetupError(
      'SMTP_URL: set it, or set PRINT_MAIL=true to have sign-in links printed here instead of mailed',
    );
  }
  if (env.SMTP_URL && !env.MAIL_FROM) throw new SetupError('MAIL_FROM: set it together with SMTP_URL');
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL ?? null,
    publicUrl,
    smtpUrl: env.SMTP_URL ?? null,
    mailFrom: env.MAIL_FROM ?? '',
    mapboxToken: env.MAPBOX_TOKEN ?? null,
    storagePerUserBytes: env.STORAGE_PER_USER_GB * 1024 ** 3,
    clubFounders: env.CLUB_FOUNDERS ? commaList(env.CLUB_FOUNDERS) : null,
    trustedProxies: env.TRUSTED_PROXIES ? commaList(env.TRUSTED_PROXIES) : [],
    logLevel: env.LOG_LEVEL,
    demo: false,
  };
}
