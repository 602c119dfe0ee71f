import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";

const EXAMPLES = [
  { icon: "bulb-outline", label: "A meaning", query: "mountain" },
  { icon: "chatbubble-outline", label: "A reading", query: "mizu" },
  { icon: "book-outline", label: "A word", query: "gakkou" },
  { icon: "extension-puzzle-outline", label: "Parts", query: "person tree" },
  { icon: "funnel-outline", label: "A filter", query: "N5 4 strokes" },
  { icon: "document-text-outline", label: "Any text", query: "今日は雨" },
] as const;

export function ExampleQueries({ onPick }: { onPick: (query: string) => void }) {
  return (
    <Section title="Start with what you know">
      <ListCard>
        {EXAMPLES.map(({ icon, label, query }) => (
          <ListRow
            key={query}
            icon={icon}
            label={label}
            value={query}
            onPress={() => onPick(query)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
