import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import escapeHtml from "escape-html";
import { Router } from "express";
import serveCompressed from "express-static-gzip";
import helmet from "helmet";
import { id } from "../../domain/schemas/fields.js";
import { Refusal } from "./refusals.js";

const WEB_ROOT = fileURLToPath(new URL("../../app/dist", import.meta.url));
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

const pageHeaders = helmet({
  strictTransportSecurity: false,
  xFrameOptions: { action: "deny" },
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'self'",
      baseUri: "'self'",
      formAction: "'self'",
      frameAncestors: "'none'",
      objectSrc: "'none'",
      // React Native for Web writes its styles at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      // A picked photo is a blob: or data: address until it is uploaded.
      imgSrc: ["'self'", "blob:", "data:"],
      connectSrc: ["'self'", "blob:", "data:"],
    },
  },
});

function setHeaders(response, file) {
  response.setHeader("Cache-Control", HASHED_NAME.test(file) ? "public, max-age=31536000, immutable" : "no-cache");
  // The service worker also covers the bare address, so that it too reopens offline.
  response.setHeader("Service-Worker-Allowed", "/");
}

function withPreview(page, { title, description, imageUrl }, address) {
  const properties = { site_name: "Belltower", title, description, url: address, image: new URL(imageUrl, address) };
  const tags = Object.entries(properties).map(
    ([name, value]) => `<meta property="og:${name}" content="${escapeHtml(String(value))}">`,
  );
  const head = `<title>${escapeHtml(title)}</title>${tags.join("")}<meta name="twitter:card" content="summary_large_image">`;
  return page.replace(/<title>.*?<\/title>/s, () => head);
}

/**
 * Serves the built web app. Each of `previews` is `{ path, describe(id) }`, with a path such as "/events/:id".
 * `describe` gives the `{ title, description, imageUrl }` that a shared link shows, or nothing if a guest may not see it.
 */
export function webApp({ settings }, previews) {
  const router = Router();
  const indexFile = join(WEB_ROOT, "index.html");
  if (!existsSync(indexFile)) {
    return router.use(() => {
      throw new Refusal(404, "web_app_not_built", "The web app is not built on this server. Run: npm run build");
    });
  }

  const page = readFileSync(indexFile, "utf8");
  const sendPage = (response, html) => response.set("Cache-Control", "no-cache").send(html);

  router.use(pageHeaders);
  router.use(serveCompressed(WEB_ROOT, { enableBrotli: true, orderPreference: ["br"], serveStatic: { setHeaders } }));
  for (const { path, describe } of previews) {
    router.get(path, async (request, response, next) => {
      if (!id.safeParse(request.params.id).success) return next();
      // Without the database the page still opens, and shows what the device has saved.
      const preview = await describe(request.params.id).catch(() => null);
      const address = settings.publicUrl + request.baseUrl + request.path;
      return sendPage(response, preview ? withPreview(page, preview, address) : page);
    });
  }
  // Any other address without a file ending is a screen.
  return router.get(/^[^.]*$/, (request, response) => sendPage(response, page));
}
