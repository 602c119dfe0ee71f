export { KanjiScreen as default } from "@/components/detail/KanjiScreen";
