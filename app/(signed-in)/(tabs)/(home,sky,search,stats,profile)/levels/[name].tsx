export { LevelScreen as default } from "@/components/sets/LevelScreen";
