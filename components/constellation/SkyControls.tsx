import { StyleSheet, useWindowDimensions, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";

const ZOOM_STEP = 1.8;
/** Below this window height, a column of buttons would reach the filters. */
const MIN_HEIGHT_FOR_COLUMN = 480;
const BUTTON_COLORS = { color: "skyText", background: "skyControl" } as const;

interface SkyControlsProps {
  onZoom: (factor: number) => void;
  onReturnHome: () => void;
  onListStars: () => void;
}

export function SkyControls({ onZoom, onReturnHome, onListStars }: SkyControlsProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.controls, height < MIN_HEIGHT_FOR_COLUMN && styles.row]}>
      <IconButton
        {...BUTTON_COLORS}
        icon="list"
        label="List the stars in view"
        onPress={onListStars}
      />
      <IconButton {...BUTTON_COLORS} icon="add" label="Zoom in" onPress={() => onZoom(ZOOM_STEP)} />
      <IconButton
        {...BUTTON_COLORS}
        icon="remove"
        label="Zoom out"
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton {...BUTTON_COLORS} icon="locate" label="Go to my stars" onPress={onReturnHome} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8 },
  row: { flexDirection: "row" },
});
