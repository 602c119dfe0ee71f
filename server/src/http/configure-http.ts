import type { NestExpressApplication } from "@nestjs/platform-express";
import compression from "compression";
import type { RequestHandler } from "express";

import type { ServerConfig } from "../config/server-config.ts";
import { ApiErrorFilter } from "./api-error.filter.ts";
import { validationPipe } from "./validation.pipe.ts";

const MAX_BODY_SIZE = "256kb";
const PREFLIGHT_MAX_AGE_SECONDS = 7_200;
/** Outlasts the idle timeout of common proxies, so that none reuses a socket as it closes. */
const KEEP_ALIVE_TIMEOUT_MS = 620_000;

const disableCaching: RequestHandler = (_request, response, next) => {
  response.set("Cache-Control", "no-store");
  next();
};

export function configureHttp(app: NestExpressApplication, config: ServerConfig): void {
  const { CORS_ORIGINS, EXPO_PUBLIC_SENTRY_DSN, TRUSTED_PROXIES } = config;
  const sentryOrigins = EXPO_PUBLIC_SENTRY_DSN ? [new URL(EXPO_PUBLIC_SENTRY_DSN).origin] : [];

  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.set("trust proxy", TRUSTED_PROXIES);
  app.set("etag", false);
  app.useSecurityHeaders({
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", ...sentryOrigins],
        fontSrc: ["'self'", "data:"],
        // react-native-web inserts its style sheet at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // Every resource is same-origin, so the upgrade would only break plain HTTP.
        upgradeInsecureRequests: false,
      },
    },
  });
  app.enableCors({
    origin: CORS_ORIGINS.includes("*") ? "*" : CORS_ORIGINS,
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  app.use(disableCaching);
  app
    .getHttpAdapter()
    .getInstance()
    .get(["/reviews", "/stories", "/collections/:name"], compression());
  app.useBodyParser("json", { limit: MAX_BODY_SIZE });
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new ApiErrorFilter());
}
