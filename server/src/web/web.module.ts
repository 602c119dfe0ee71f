import { Module } from "@nestjs/common";

import { PagesController } from "./pages.controller.ts";
import { WebAppController } from "./web-app.controller.ts";

@Module({ controllers: [PagesController, WebAppController] })
export class WebModule {}
