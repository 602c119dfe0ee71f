import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";

/** Says that the editor holds a restored draft, and shows the story that saving would replace. */
export function DraftNotice({ savedStory }: { savedStory: string | null }) {
  return (
    <ListCard>
      <ListRow
        icon="create-outline"
        label="Unsaved draft"
        detail={
          savedStory === null
            ? "You started this earlier. Save it to make it your story."
            : `You started this earlier. Saving it replaces your current story: “${savedStory}”`
        }
      />
    </ListCard>
  );
}
