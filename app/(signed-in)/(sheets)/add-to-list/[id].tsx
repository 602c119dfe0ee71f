export { AddToListSheet as default } from "@/components/lists/AddToListSheet";
