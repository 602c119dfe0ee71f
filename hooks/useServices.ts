import { use } from "react";

import { ServicesContext } from "@/providers/ServicesProvider";
import type { Services } from "@/services/create-services";

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices must be called inside a ServicesProvider");
  return services;
}
