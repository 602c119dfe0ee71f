import { openBrowserAsync } from "expo-web-browser";

import { useServices } from "@/hooks/useServices";

export function useLegalPages() {
  const { apiUrl } = useServices();
  return {
    openLegalPage: (page: "privacy" | "terms") => void openBrowserAsync(`${apiUrl}/${page}`),
  };
}
