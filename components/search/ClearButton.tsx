import { IconButton } from "@/components/ui/IconButton";

export function ClearButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <IconButton
      icon="close-circle"
      label={label}
      color="muted"
      background="transparent"
      onPress={onPress}
    />
  );
}
