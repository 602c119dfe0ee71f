import type { ComponentProps } from "react";

import { Button } from "@/components/ui/Button";
import { EqualRow } from "@/components/ui/EqualRow";

import { KeyboardShortcuts, type Shortcut } from "./KeyboardShortcuts";

export interface Action extends Pick<ComponentProps<typeof Button>, "label" | "variant" | "icon"> {
  keyName?: Shortcut["keyName"];
  isHidden?: boolean;
  onPress: () => void;
}

/** A row of buttons, with their keyboard shortcuts. */
export function ActionBar({ actions }: { actions: readonly Action[] }) {
  const visibleActions = actions.filter(({ isHidden }) => !isHidden);
  const shortcuts = visibleActions.flatMap(({ keyName, label, onPress }) =>
    keyName ? [{ keyName, label, onPress }] : [],
  );

  return (
    <>
      <EqualRow>
        {visibleActions.map(({ label, variant, icon, onPress }) => (
          <Button key={label} label={label} variant={variant} icon={icon} onPress={onPress} />
        ))}
      </EqualRow>
      <KeyboardShortcuts shortcuts={shortcuts} />
    </>
  );
}
