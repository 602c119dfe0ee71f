import { type CanActivate, type ExecutionContext, Inject, Injectable } from "@nestjs/common";
import type { Request } from "express";
import ipaddr from "ipaddr.js";

import { SERVER_CONFIG, type ServerConfig } from "../config/server-config.ts";
import { RateLimiter } from "./rate-limiter.ts";
import { createIpRule } from "./rules.ts";

const IPV6_PREFIX_BYTE_COUNT = 8;
/** Some proxies forward `192.0.2.1:51234` or `[2001:db8::1]:51234`. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

@Injectable()
export class IpRateLimitGuard implements CanActivate {
  constructor(
    @Inject(SERVER_CONFIG) private readonly config: ServerConfig,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const { ip = "" } = context.switchToHttp().getRequest<Request>();
    await this.rateLimiter.enforceLimits([createIpRule(this.config.IP_RATE_LIMIT)], getNetwork(ip));
    return true;
  }
}

/** One IPv6 client controls a whole /64, so its addresses share a counter. */
function getNetwork(address: string): string {
  const ip = address.replace(ADDRESS_WITH_PORT, "$1$2");
  if (!ipaddr.isValid(ip)) return "unknown";
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join(".");
}
