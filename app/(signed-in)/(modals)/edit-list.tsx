export { ListEditorScreen as default } from "@/components/lists/ListEditorScreen";
