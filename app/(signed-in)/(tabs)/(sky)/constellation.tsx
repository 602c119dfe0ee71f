export { ConstellationScreen as default } from "@/components/constellation/ConstellationScreen";
