import path from "node:path";

import { type RequestHandler, Router } from "express";
import expressStaticGzip from "express-static-gzip";

// Expo's export puts an MD5 content hash in the name of every script and asset.
const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

/** Rewrites a navigation to a client-side route. Missing files and API paths stay 404. */
const rewriteToIndex: RequestHandler = (request, _response, next) => {
  const isNavigation = !path.extname(request.path) && request.accepts("html", "json") === "html";
  if (!isNavigation) return next("router");
  request.url = "/index.html";
  next();
};

/** Serves the exported single-page app in `directory`, preferring precompressed files. */
export function createWebAppRouter(directory: string): Router {
  const serveFile = expressStaticGzip(path.resolve(directory), {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      redirect: false,
      setHeaders: (response, filePath) => {
        const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
        const cacheControl = isImmutable ? "public, max-age=31536000, immutable" : "no-cache";
        response.setHeader("Cache-Control", cacheControl);
      },
    },
  });
  return Router().use(serveFile, rewriteToIndex, serveFile);
}
