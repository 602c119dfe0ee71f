export { TabStack as default } from "@/components/navigation/TabStack";

export const unstable_settings = { anchor: "profile" };
