import { Controller, Get, Inject, Next, Req, Res } from "@nestjs/common";
import { ApiExcludeController } from "@nestjs/swagger";
import { type NextFunction, type Request, type Response, Router } from "express";

import { Public } from "../auth/auth.decorators.ts";
import { SERVER_CONFIG, type ServerConfig } from "../config/server-config.ts";
import { createWebAppRouter } from "./web-app-router.ts";

@Controller()
@Public()
@ApiExcludeController()
export class WebAppController {
  private readonly router: Router;

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.router = config.WEB_DIRECTORY ? createWebAppRouter(config.WEB_DIRECTORY) : Router();
  }

  @Get("{*path}")
  serveWebApp(@Req() request: Request, @Res() response: Response, @Next() next: NextFunction) {
    this.router(request, response, next);
  }
}
