export { GoalSheet as default } from "@/components/goal/GoalSheet";
