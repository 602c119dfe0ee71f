import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Root } from "@/Root";
import { createServices } from "@/services/create-services";

import { getDevApiUrl } from "./client/api-url";
import { createTestBilling } from "./client/test-billing";
import { TesterPrompt } from "./client/TesterPrompt";

const services = createServices({
  apiUrl: getDevApiUrl(),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  createBilling: createTestBilling,
});

registerRootComponent(() => (
  <SafeAreaProvider>
    <Root services={services} />
    <TesterPrompt />
  </SafeAreaProvider>
));
