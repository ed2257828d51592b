import type { Settings } from '@server/settings';
import { Router } from 'express';

const APP_ID = 'app.ironcue';

/** The files by which iOS and Android let the phone app open this server's invite links. */
export function serveAppLinks({
  APPLE_TEAM_ID,
  ANDROID_CERT_FINGERPRINTS
}: Settings): Router {
  const router = Router();

  function publish(name: string, content: object): void {
    router.get(`/.well-known/${name}`, (_request, response) =>
      response.json(content)
    );
  }

  if (APPLE_TEAM_ID) {
    publish('apple-app-site-association', {
      applinks: {
        details: [
          {
            appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`],
            components: [{ '/': '/app/join/*' }]
          }
        ]
      }
    });
  }

  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    publish('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS
        }
      }
    ]);
  }

  return router;
}
