export { EarlierCopyScreen as default } from "@/components/auth/EarlierCopyScreen";
