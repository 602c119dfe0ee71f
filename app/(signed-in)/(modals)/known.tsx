export { KnownScreen as default } from "@/components/known/KnownScreen";
