import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { Root } from "@/Root";
import { createServices } from "@/services/create-services";
import { getApiUrl } from "@/services/platform/api-url";

const services = createServices({
  apiUrl: getApiUrl(),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

registerRootComponent(() => <Root services={services} />);
