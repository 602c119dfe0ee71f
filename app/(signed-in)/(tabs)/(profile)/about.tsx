export { AboutScreen as default } from "@/components/profile/AboutScreen";
