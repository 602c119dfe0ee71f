export { UpgradeScreen as default } from "@/components/upgrade/UpgradeScreen";
