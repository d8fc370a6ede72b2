import { UEN_PATTERN } from '@lunas/core';
import express from 'express';
import * as z from 'zod';

const DATA_KEY_BYTES = 32;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;
export type LogLevel = (typeof LOG_LEVELS)[number];

export function isLoopbackUrl({ hostname }: URL): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i.test(hostname);
}

function hasProtocol(value: string, protocols: string[]): boolean {
  return URL.canParse(value) && protocols.includes(new URL(value).protocol);
}

/** Express compiles the value when it is set, and throws if it is malformed. */
function isValidTrustProxy(value: string | number): boolean {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
}

const textSchema = z.string('is required').trim().min(1, 'is required');

function createUrlSchema(protocols: string[]): z.ZodType<URL, string> {
  return textSchema
    .refine(
      (value) => hasProtocol(value, protocols) && new URL(value).hostname,
      `must start with ${protocols.join('// or ')}// and name a host`
    )
    .transform((value) => new URL(value));
}

const settingsSchema = z.object({
  DATABASE_URL: textSchema.refine(
    (value) => hasProtocol(value, ['postgres:', 'postgresql:']),
    'must be a postgres:// URL'
  ),
  SMTP_URL: createUrlSchema(['smtp:', 'smtps:']),
  MAIL_FROM: textSchema.regex(
    /^([^\s<>@]+@[^\s<>@]+|.*<[^\s<>@]+@[^\s<>@]+>)$/,
    'must be an address, or a name and <address>'
  ),
  BACKOFFICE_API_KEY: textSchema.regex(
    /^[!-~]{32,}$/,
    'must be 32 or more ASCII characters, without spaces'
  ),
  DATA_KEY: textSchema
    .check(z.base64(`must be ${DATA_KEY_BYTES} bytes in base64`))
    .transform((value) => Buffer.from(value, 'base64'))
    .refine(
      (key) => key.length === DATA_KEY_BYTES,
      `must be ${DATA_KEY_BYTES} bytes in base64`
    ),
  LENDER_NAME: textSchema,
  LENDER_LICENCE: textSchema,
  LENDER_UEN: textSchema.regex(
    UEN_PATTERN,
    'must be 8 to 13 digits and upper-case letters'
  ),
  LENDER_ADDRESS: textSchema,
  LENDER_PHONE: textSchema,
  LENDER_BANK_NAME: textSchema,
  LENDER_BANK_ACCOUNT: textSchema,

  HOST: textSchema.default('127.0.0.1'),
  PORT: textSchema
    .refine(
      (value) => /^\d+$/.test(value) && Number(value) <= 65_535,
      'must be an integer from 0 to 65535'
    )
    .transform(Number)
    .default(3000),
  TRUST_PROXY: textSchema
    .transform((value) => (/^\d+$/.test(value) ? Number(value) : value))
    .refine(
      isValidTrustProxy,
      'must be a hop count, or comma-separated addresses and subnets'
    )
    .default('loopback'),
  WALLET_GATEWAY_URL: createUrlSchema(['https:', 'http:'])
    .refine(
      (url) => url.protocol === 'https:' || isLoopbackUrl(url),
      'must be https unless the host is loopback'
    )
    .optional(),
  WALLET_GATEWAY_KEY: textSchema.optional(),
  LOG_LEVEL: z
    .enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default('info'),
});

export type Settings = z.output<typeof settingsSchema>;

/**
 * Throws one error that names every missing or malformed setting, without its
 * value. An empty variable counts as unset.
 */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const result = settingsSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      ({ path, message }) => `  ${path.join('.')} ${message}`
    );
    throw new Error(['Invalid settings:', ...lines].join('\n'));
  }
  return result.data;
}
