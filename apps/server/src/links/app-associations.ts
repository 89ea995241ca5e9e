import { NotFoundException } from '@nestjs/common';

/** Must equal `android.package` in the mobile app's configuration. */
const ANDROID_PACKAGE_NAME = 'app.freshice';

export function buildAppleAssociation(iosAppId: string | undefined): object {
  if (!iosAppId) throw new NotFoundException('IOS_APP_ID is not set');
  return { applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/game/*' }] }] } };
}

export function buildAndroidAssetLinks(fingerprints: string[]): object[] {
  if (fingerprints.length === 0)
    throw new NotFoundException('ANDROID_CERT_FINGERPRINTS is not set');
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_PACKAGE_NAME,
        sha256_cert_fingerprints: fingerprints,
      },
    },
  ];
}
