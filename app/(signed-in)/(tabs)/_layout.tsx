export { AppTabs as default } from "@/components/navigation/AppTabs";
