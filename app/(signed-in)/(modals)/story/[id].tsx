export { StoryScreen as default } from "@/components/detail/StoryScreen";
