export { StudyScreen as default } from "@/components/study/StudyScreen";
