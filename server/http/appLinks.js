import { Router } from "express";

/** The files by which iOS and Android confirm that shared links may open in the campus's phone app. */
export function appLinks({ settings: { app } }) {
  const router = Router();
  if (app?.appleTeamId) {
    const details = [{ appIDs: [`${app.appleTeamId}.${app.id}`], components: [{ "/": "/app/*" }] }];
    router.get("/apple-app-site-association", (request, response) => response.json({ applinks: { details } }));
  }
  if (app?.androidFingerprints) {
    const relation = ["delegate_permission/common.handle_all_urls"];
    const target = {
      namespace: "android_app",
      package_name: app.id,
      sha256_cert_fingerprints: app.androidFingerprints,
    };
    router.get("/assetlinks.json", (request, response) => response.json([{ relation, target }]));
  }
  return router;
}
