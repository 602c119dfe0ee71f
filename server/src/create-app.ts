import type { AddressInfo } from "node:net";

import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";

import { type AppDependencies, AppModule } from "./app.module.ts";
import { OperatorError } from "./config/operator-error.ts";
import { SERVER_CONFIG, type ServerConfig } from "./config/server-config.ts";
import { configureHttp } from "./http/configure-http.ts";
import { serveOpenApiDocument } from "./http/openapi.ts";

/** Creates the app and initializes its storage. It is not yet listening. */
export async function createApp(dependencies: AppDependencies): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(dependencies), {
    abortOnError: false,
    bodyParser: false,
    logger: ["fatal", "error", "warn"],
    return503OnClosing: true,
  });
  configureHttp(app, dependencies.config);
  serveOpenApiDocument(app);
  return app.init();
}

/** Returns the bound port, which the system assigns when PORT is 0. */
export async function startListening(app: NestExpressApplication): Promise<number> {
  const { HOST, PORT } = app.get<ServerConfig>(SERVER_CONFIG);
  const server = await app.listen(PORT, HOST).catch((error: Error) => {
    throw new OperatorError(`Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.message}`);
  });
  return (server.address() as AddressInfo).port;
}
