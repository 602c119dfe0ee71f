export { getAccess, isItemLocked, type Access, type CachedEntitlement } from "./access.ts";
