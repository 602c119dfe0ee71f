export { TimeZoneScreen as default } from "@/components/profile/TimeZoneScreen";
