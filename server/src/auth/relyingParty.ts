import type { AddressInfo } from 'node:net';
import type { Config } from '../config';
import type { App, Routes } from '../http/types';

/** Whom passkeys are made for, and the pages and apps that may use them. */
export interface RelyingParty {
  id: string;
  origins: string[];
}

/** Android names an app by its signing certificate. iOS and browsers give the site's own origin. */
const androidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`;

/** Taken from the settings and never from a request, whose headers are the caller's to choose. */
export function relyingPartyOf(app: App, config: Config): RelyingParty {
  const port = (app.server.address() as AddressInfo | null)?.port ?? config.port;
  const site = new URL(config.publicUrl ?? `${config.tls ? 'https' : 'http'}://localhost:${port}`);
  return { id: site.hostname, origins: [site.origin, ...config.phoneApps.androidCertFingerprints.map(androidOrigin)] };
}

/** The files by which iOS and Android learn that the phone app may use this site's passkeys. */
export const associationRoutes: Routes = (app, { config }) => {
  const { iosAppId, androidPackage, androidCertFingerprints } = config.phoneApps;

  if (iosAppId) app.get('/.well-known/apple-app-site-association', () => ({ webcredentials: { apps: [iosAppId] } }));

  if (androidPackage) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidCertFingerprints.map((fingerprint) => fingerprint.toUpperCase()),
        },
      },
    ]);
  }
};
