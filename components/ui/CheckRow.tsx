import { Icon } from "./Icon";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface CheckRowProps {
  label: string;
  detail?: string;
  isChecked: boolean;
  onToggle: () => void;
}

export function CheckRow({ label, detail, isChecked, onToggle }: CheckRowProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle}>
      <ListRow
        label={label}
        detail={detail}
        trailing={
          <Icon
            name={isChecked ? "checkmark-circle" : "ellipse-outline"}
            size={24}
            color={isChecked ? "accent" : "muted"}
          />
        }
      />
    </Touchable>
  );
}
