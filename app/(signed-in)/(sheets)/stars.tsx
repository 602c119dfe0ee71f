export { StarListSheet as default } from "@/components/constellation/StarListSheet";
