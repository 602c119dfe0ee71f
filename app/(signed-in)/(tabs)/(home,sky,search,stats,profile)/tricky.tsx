export { TrickyScreen as default } from "@/components/sets/TrickyScreen";
