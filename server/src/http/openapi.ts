import type { INestApplication } from "@nestjs/common";
import { DocumentBuilder, SwaggerModule } from "@nestjs/swagger";

export function serveOpenApiDocument(app: INestApplication): void {
  const header = new DocumentBuilder()
    .setTitle("Sumizora API")
    .setVersion("1")
    .addBearerAuth({ type: "http", bearerFormat: "opaque" })
    .addSecurityRequirements("bearer")
    .build();
  SwaggerModule.setup("openapi", app, () => SwaggerModule.createDocument(app, header), {
    ui: false,
    raw: ["json"],
    jsonDocumentUrl: "openapi.json",
  });
}
