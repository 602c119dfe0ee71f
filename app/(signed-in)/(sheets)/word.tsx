export { WordSheet as default } from "@/components/search/WordSheet";
