export { PlainStack as default } from "@/components/navigation/PlainStack";

export const unstable_settings = {
  anchor: "index",
  constellation: { anchor: "constellation" },
  search: { anchor: "search" },
};
