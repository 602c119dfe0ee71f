export { AuthStack as default } from "@/components/navigation/AuthStack";

export const unstable_settings = { anchor: "welcome" };
