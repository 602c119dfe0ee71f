import { ResourcePending } from "@/components/ui/ResourcePending";
import { finderResource } from "@/services/finder";

/** Shown in place of content while `useFinder` returns undefined. */
export function FinderPending() {
  return <ResourcePending resource={finderResource} />;
}
