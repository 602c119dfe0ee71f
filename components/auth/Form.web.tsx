import type { PropsWithChildren } from "react";

import { GAP } from "@/constants/layout";

/** Password managers need a form element. Its own submission, on Shift+Enter, would reload the page. */
export function Form({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <form
      aria-label={label}
      style={{ display: "flex", flexDirection: "column", gap: GAP }}
      onSubmit={(event) => event.preventDefault()}
    >
      {children}
    </form>
  );
}
