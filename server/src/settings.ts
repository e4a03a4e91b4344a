import { isIP } from 'node:net';
import { emailSchema, httpUrlSchema } from '@chamberline/contract/fields';
import { type CountryCode, isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';

const DEFAULT_MAILBOX_TOPICS =
  'General enquiry,Membership,Trade licence,Tax and law,International trade,Apprenticeship,Events';
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const NAMED_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function splitCommaList(text: string): string[] {
  return [...new Set(text.split(',').map((item) => item.trim()))].filter(Boolean);
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function isHttpsOrLoopback(url: string): boolean {
  const parsedUrl = URL.parse(url);
  return parsedUrl?.protocol !== 'http:' || LOOPBACK_HOST.test(parsedUrl.hostname);
}

function isProxyAddress(address: string): boolean {
  return NAMED_PROXY_RANGES.includes(address) || isIP(address.replace(/\/\d+$/, '')) !== 0;
}

const secretSchema = z.string().min(32, 'Must have at least 32 characters');
const baseUrlSchema = httpUrlSchema
  .refine(isHttpsOrLoopback, 'Must be https unless its host is loopback')
  .transform((url) => url.replace(/\/+$/, ''));

const trustProxySchema = z
  .string()
  .transform((text) => (text === 'true' ? true : splitCommaList(text)))
  .refine(
    (proxies) => proxies === true || proxies.every(isProxyAddress),
    'Must be comma-separated proxy addresses or CIDR ranges, or true',
  );

export const settingsShape = {
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Must be a postgres:// URL'),
  PUBLIC_URL: baseUrlSchema,
  OFFICE_TOKEN: secretSchema,
  AUTH_SECRET: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@', 'Must contain an e-mail address'),
  CHAMBER_NAME: z.string(),
  CHAMBER_PHONE: z.string(),
  CHAMBER_EMAIL: emailSchema,
  CHAMBER_COUNTRY: z.custom<CountryCode>(
    (country) => isSupportedCountry(String(country)),
    'Must be an upper-case ISO 3166-1 code, such as AT',
  ),
  CHAMBER_TIME_ZONE: z.string().refine(isTimeZone, 'Must be an IANA name, such as Europe/Vienna'),
  TRUST_PROXY: trustProxySchema.optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  WEB_APP_URL: baseUrlSchema.optional(),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace']).default('info'),
  MAILBOX_TOPICS: z
    .string()
    .default(DEFAULT_MAILBOX_TOPICS)
    .transform(splitCommaList)
    .pipe(z.array(z.string().max(120)).min(1)),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(600),
  LEDGER_RPC_URL: httpUrlSchema.optional(),
  LEDGER_PRIVATE_KEY: z
    .templateLiteral(['0x', z.string().regex(/^[0-9a-fA-F]{64}$/)], 'Must be 0x and 64 hex digits')
    .optional(),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  PUSH_IOS_BUNDLE_ID: z.string().default('app.chamberline.mobile'),
};

const settingsSchema = z.object(settingsShape);
export type Settings = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  constructor(problems: string[]) {
    super(['Invalid settings:', ...problems].join('\n  '));
  }
}

function findDependencyProblems(environment: Environment): string[] {
  const { PUBLIC_URL, TRUST_PROXY, LEDGER_RPC_URL, LEDGER_PRIVATE_KEY } = environment;
  const problems: string[] = [];
  if (/^https:/i.test(PUBLIC_URL ?? '') && !TRUST_PROXY) {
    problems.push('TRUST_PROXY: Required when PUBLIC_URL is https');
  }
  if (LEDGER_RPC_URL && !LEDGER_PRIVATE_KEY) {
    problems.push('LEDGER_PRIVATE_KEY: Required when LEDGER_RPC_URL is set');
  }
  if (LEDGER_PRIVATE_KEY && !LEDGER_RPC_URL) {
    problems.push('LEDGER_RPC_URL: Required when LEDGER_PRIVATE_KEY is set');
  }
  return problems;
}

/** Throws one SettingsError that names every missing or invalid setting, and never a value. */
export function parseSettings(environment: Environment): Settings {
  const values = Object.fromEntries(Object.entries(environment).filter(([, text]) => text?.trim()));
  const result = settingsSchema.safeParse(values);
  const fieldProblems = (result.error?.issues ?? []).map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${name in values ? message : 'Required'}`;
  });
  const problems = [...fieldProblems, ...findDependencyProblems(values)];
  if (!result.success || problems.length > 0) throw new SettingsError(problems);
  return result.data;
}
