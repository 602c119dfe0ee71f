import { ExpoRoot } from "expo-router";

import { ActiveTabGate } from "@/components/navigation/ActiveTabGate";
import { ServicesProvider } from "@/providers/ServicesProvider";
import type { Services } from "@/services/create-services";

const routes = require.context("./app", true, /\.tsx$/);

/** The whole app, on the services that an entry point hands in. */
export function Root({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <ActiveTabGate>
        <ExpoRoot context={routes} />
      </ActiveTabGate>
    </ServicesProvider>
  );
}
