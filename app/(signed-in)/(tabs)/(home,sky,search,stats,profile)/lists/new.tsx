export { UnsavedListScreen as default } from "@/components/lists/UnsavedListScreen";
