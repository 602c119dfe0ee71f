export { WriteScreen as default } from "@/components/writing/WriteScreen";
