import type { Point } from "@sumizora/core";
import { useState } from "react";

import { Screen } from "@/components/ui/Screen";
import { Segments } from "@/components/ui/Segments";

import { DrawingField } from "./DrawingField";
import { DrawPanel } from "./DrawPanel";
import { FinderPending } from "./FinderPending";
import { PartsField } from "./PartsField";
import { PartsPanel } from "./PartsPanel";
import { QueryField } from "./QueryField";
import { ResponsiveStack } from "./ResponsiveStack";
import { TypePanel } from "./TypePanel";
import { useFinder } from "./useFinder";

const MODES = [
  { value: "type", label: "Type" },
  { value: "parts", label: "Parts" },
  { value: "draw", label: "Draw" },
] as const;

export function SearchScreen() {
  return (
    <Screen title="Search" layout="fixed">
      <SearchModes />
    </Screen>
  );
}

/** Holds the input of all three modes, so that switching between them loses nothing. */
function SearchModes() {
  const finder = useFinder();
  const [mode, setMode] = useState<(typeof MODES)[number]["value"]>("type");
  const [query, setQuery] = useState("");
  const [partIds, setPartIds] = useState<string[]>([]);
  const [strokes, setStrokes] = useState<Point[][]>([]);

  function renderPanel() {
    if (mode === "type")
      return <TypePanel finder={finder} query={query} onChangeQuery={setQuery} />;
    if (!finder) return <FinderPending />;
    if (mode === "parts")
      return <PartsPanel finder={finder} partIds={partIds} onChange={setPartIds} />;
    return <DrawPanel finder={finder} strokes={strokes} onChange={setStrokes} />;
  }

  return (
    <>
      <ResponsiveStack>
        {mode === "type" && <QueryField query={query} onChange={setQuery} />}
        {mode === "parts" && <PartsField partIds={partIds} onChange={setPartIds} />}
        {mode === "draw" && <DrawingField strokes={strokes} onChange={setStrokes} />}
        <Segments label="Search by" options={MODES} value={mode} onChange={setMode} />
      </ResponsiveStack>
      {renderPanel()}
    </>
  );
}
