import { createParamDecorator, type ExecutionContext } from "@nestjs/common";
import type { Request } from "express";
import ipaddr from "ipaddr.js";

const IPV6_PREFIX_BYTE_COUNT = 8;
/** Some proxies forward `192.0.2.1:51234` or `[2001:db8::1]:51234`. */
const ADDRESS_WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** A source is an IPv4 address, or an IPv6 /64, all of which one client controls. */
export function getRequestSource(context: ExecutionContext): string {
  const { ip: address = "" } = context.switchToHttp().getRequest<Request>();
  const ip = address.replace(ADDRESS_WITH_PORT, "$1$2");
  if (!ipaddr.isValid(ip)) return "unknown";
  return ipaddr.process(ip).toByteArray().slice(0, IPV6_PREFIX_BYTE_COUNT).join(".");
}

export const RequestSource = createParamDecorator((_, context) => getRequestSource(context));
