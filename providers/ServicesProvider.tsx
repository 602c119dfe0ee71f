import { createContext, type ReactNode } from "react";
import { useStore } from "zustand";

import type { UserServices } from "@/services/account/user-services";
import type { Services } from "@/services/create-services";

export const ServicesContext = createContext<Services | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export function ServicesProvider({ services, children }: ServicesProviderProps) {
  const userServices = useStore(services.auth.store, (state) => state.userServices);
  return (
    <ServicesContext value={services}>
      <UserServicesContext value={userServices}>{children}</UserServicesContext>
    </ServicesContext>
  );
}
