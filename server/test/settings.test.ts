import {
  buildEnvironment,
  ensureDatabase,
  resolveDatabaseUrl,
} from '@lunas/dev/backend';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { parseSettings } from '../src/settings';

const environment = buildEnvironment({
  databaseUrl: 'postgres://localhost/lunas',
  smtpUrl: 'smtp://localhost',
  gatewayUrl: 'https://gateway.example.com',
});

test('optional settings have safe defaults', () => {
  expect(parseSettings({ ...environment, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 'loopback',
  });
});

test.each([
  ['DATABASE_URL', 'mysql://localhost/lunas'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'Example Credit'],
  ['BACKOFFICE_API_KEY', 'x'.repeat(31)],
  ['DATA_KEY', Buffer.alloc(16).toString('base64')],
  ['LENDER_UEN', 'not a UEN'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'everyone'],
  ['WALLET_GATEWAY_URL', 'http://gateway.example.com'],
  ['WALLET_GATEWAY_URL', 'gateway.example.com'],
])('%s=%s is reported by name, without its value', (name, value) => {
  const parse = () => parseSettings({ ...environment, [name]: value });
  expect(parse).toThrow(name);
  expect(parse).not.toThrow(value);
});

test('.env.example lists every setting', () => {
  const example = readFileSync(
    new URL('../../.env.example', import.meta.url),
    'utf8'
  );
  const names = example.match(/(?<=^(# )?)[A-Z_]+(?==)/gm);
  expect(names.sort()).toEqual(Object.keys(parseSettings(environment)).sort());
});

test('a development database that cannot be used says how to set one up', async () => {
  const url = new URL(resolveDatabaseUrl());
  url.searchParams.set('user', 'lunas_unknown_role');
  await expect(ensureDatabase(url.href)).rejects.toThrow(
    /createuser.*DATABASE_URL=/s
  );
});
