import type { ListColumn } from "@sumizora/core";
import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { CheckRow } from "@/components/ui/CheckRow";
import { Dialog } from "@/components/ui/Dialog";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { formatCount } from "@/services/format";
import { truncateText } from "@/services/truncate-text";

const MAX_EXCERPT_LENGTH = 18;

interface ColumnPickerProps {
  columns: readonly ListColumn[];
  onChange: (columnIndexes: number[]) => void;
}

export function ColumnPicker({ columns, onChange }: ColumnPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedColumns = columns.filter(({ isSelected }) => isSelected);
  const [firstColumn] = selectedColumns;

  function toggleColumn(toggled: ListColumn): void {
    const nextColumns = columns.filter((column) => column.isSelected !== (column === toggled));
    onChange(nextColumns.map(({ index }) => index));
  }

  return (
    <>
      <ListRow
        icon="grid-outline"
        label={
          firstColumn && selectedColumns.length === 1
            ? formatColumnName(firstColumn)
            : formatCount(selectedColumns.length, "column")
        }
        detail={firstColumn && formatExamples(firstColumn)}
        onPress={columns.length > 1 ? () => setIsOpen(true) : undefined}
      />
      {isOpen && (
        <Dialog title="Columns" onClose={() => setIsOpen(false)}>
          <AppText variant="callout" color="muted">
            Tick the ones that hold your kanji or words, and leave out the examples.
          </AppText>
          <ListCard>
            {columns.map((column) => (
              <CheckRow
                key={column.index}
                label={formatColumnName(column)}
                detail={formatExamples(column)}
                isChecked={column.isSelected}
                onToggle={() => toggleColumn(column)}
              />
            ))}
          </ListCard>
        </Dialog>
      )}
    </>
  );
}

function formatColumnName({ index, title }: ListColumn): string {
  const name = `Column ${index + 1}`;
  return title === "" ? name : `${name}: ${truncateText(title, MAX_EXCERPT_LENGTH)}`;
}

function formatExamples({ examples }: ListColumn): string {
  return truncateText(examples.join(" "), MAX_EXCERPT_LENGTH);
}
