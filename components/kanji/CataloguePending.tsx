import { ResourcePending } from "@/components/ui/ResourcePending";
import { catalogueResource } from "@/services/catalogue";

/** Shown in place of content while `useCatalogue` returns undefined. */
export function CataloguePending() {
  return <ResourcePending resource={catalogueResource} />;
}
