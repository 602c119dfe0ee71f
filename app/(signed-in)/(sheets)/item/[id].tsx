export { ItemSheet as default } from "@/components/session/ItemSheet";
