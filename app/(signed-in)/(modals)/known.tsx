export { KnownScreen as default } from "@/components/study/KnownScreen";
