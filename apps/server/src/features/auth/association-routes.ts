import type { FastifyInstance } from 'fastify';
import type { App } from '../../app';

/** iOS and Android read these files before they let an app use this domain's passkeys. */
export function associationRoutes(http: FastifyInstance, { config }: App): void {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = config;

  http.get('/.well-known/apple-app-site-association', () => ({
    webcredentials: { apps: IOS_APP_ID ? [IOS_APP_ID] : [] },
  }));

  const androidApp = {
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: ANDROID_PACKAGE,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    },
  };
  http.get('/.well-known/assetlinks.json', () => (ANDROID_PACKAGE ? [androidApp] : []));
}
