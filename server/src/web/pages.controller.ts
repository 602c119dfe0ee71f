import { Controller, Get, Inject, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import type { Response } from "express";

import { Public } from "../auth/auth.decorators.ts";
import { SERVER_CONFIG, type ServerConfig } from "../config/server-config.ts";

@Controller()
@Public()
@ApiExcludeController()
export class PagesController {
  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {}

  @Get("privacy")
  sendPrivacyPage(@Res() response: Response) {
    this.sendFile(response, "privacy.html");
  }

  @Get("terms")
  sendTermsPage(@Res() response: Response) {
    this.sendFile(response, "terms.html");
  }

  @Get("pages.css")
  sendStyleSheet(@Res() response: Response) {
    this.sendFile(response, "pages.css");
  }

  private sendFile(response: Response, fileName: string) {
    response.set("Cache-Control", "no-cache");
    response.sendFile(fileName, { root: this.config.PAGES_DIRECTORY });
  }
}
