export { SignedInStack as default } from "@/components/navigation/SignedInStack";

export const unstable_settings = { anchor: "(tabs)" };
