import { use } from "react";

import { UserServicesContext } from "@/providers/ServicesProvider";
import type { UserServices } from "@/services/account/user-services";

/** Returns the signed-in user's services. The object is stable until the next sign-in. */
export function useUserServices(): UserServices {
  const userServices = use(UserServicesContext);
  if (!userServices) throw new Error("useUserServices must be called inside a signed-in route");
  return userServices;
}
