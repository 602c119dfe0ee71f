export { TabStack as default } from "@/components/navigation/TabStack";

export const unstable_settings = {
  anchor: "index",
  sky: { anchor: "constellation" },
  search: { anchor: "search" },
  stats: { anchor: "stats" },
  profile: { anchor: "profile" },
};
