export { MarkedScreen as default } from "@/components/known/MarkedScreen";
