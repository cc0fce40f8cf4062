import { newKey } from '../../src/encryption/keys';

/** Settings that production accepts, behind a proxy on loopback. Nothing listens on port 0. */
export const productionEnv = () => ({
  APP_MODE: 'production',
  HOST: '127.0.0.1',
  ENCRYPTION_KEY: newKey(),
  PUBLIC_URL: 'https://scanner.example.com',
  TRUSTED_PROXIES: '127.0.0.1',
  SMTP_URL: 'smtp://127.0.0.1:0',
  MAIL_FROM: 'scanner@example.com',
  OFF_BASE_URL: 'http://127.0.0.1:0',
  OFF_CONTACT_EMAIL: 'operator@example.com',
});

export const VIA_HTTPS_PROXY = { 'x-forwarded-proto': 'https' };
