export { ConfirmCodeScreen as default } from "@/components/auth/ConfirmCodeScreen";
