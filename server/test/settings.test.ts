import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readConfig, SETTING_NAMES } from '../src/config';
import { productionEnv } from './support';

test('with no settings the server is local, on loopback, and keeps its data', () => {
  expect(readConfig({ PORT: '' })).toMatchObject({
    mode: 'local',
    host: '127.0.0.1',
    port: 3000,
    throwAwayData: false,
    foodDatabase: { standIn: false, readsPerMinute: 15, searchesPerMinute: 10 },
    ai: { standIn: false, baseUrl: undefined },
  });
});

test('plain HTTP on a network never opens real data', () => {
  const config = readConfig({ LISTEN_ON_LAN: 'true', DATA_DIR: 'real', DATABASE_URL: 'postgres://db/real' });
  expect(config).toMatchObject({ host: '0.0.0.0', throwAwayData: true, databaseUrl: undefined });
  expect(() => readConfig({ HOST: '0.0.0.0' })).toThrow('HOST must be a loopback address');
});

test("the demo's fixed code opens stored data only when it is named", () => {
  expect(readConfig({ APP_MODE: 'demo' }).throwAwayData).toBe(true);
  expect(readConfig({ APP_MODE: 'demo', DATA_DIR: 'kept' }).throwAwayData).toBe(false);
});

test.each(['ENCRYPTION_KEY', 'SMTP_URL', 'MAIL_FROM', 'TRUSTED_PROXIES', 'PUBLIC_URL', 'OFF_CONTACT_EMAIL'])(
  'production refuses to start without %s',
  (name) => {
    expect(() => readConfig({ ...productionEnv(), [name]: undefined })).toThrow(name);
  },
);

test('every wrong setting is named, and no value is repeated', () => {
  const read = () => readConfig({ APP_MODE: 'prod', PORT: 'eighty', ENCRYPTION_KEY: 'hunter2' });
  expect(read).toThrow(/APP_MODE.*\n.*PORT.*\n.*ENCRYPTION_KEY/);
  expect(read).not.toThrow('hunter2');
});

test('the deployment page lists every setting', () => {
  const page = readFileSync(new URL('../../docs/deployment.md', import.meta.url), 'utf8');
  expect(SETTING_NAMES.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
