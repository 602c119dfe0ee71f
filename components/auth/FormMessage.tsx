import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { GUTTER } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useIsOnline } from "@/hooks/useIsOnline";

/** A problem that belongs to no field. Being offline is shown as a state, not as an error. */
export function FormMessage({ message }: { message: string | undefined }) {
  const isOnline = useIsOnline();
  useAnnouncement(message);
  if (!message) return null;

  const color = isOnline ? "danger" : "text";
  return (
    <View role="alert" style={styles.row}>
      <Icon name={isOnline ? "alert-circle-outline" : "cloud-offline-outline"} color={color} />
      <AppText variant="callout" color={color} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10, paddingHorizontal: GUTTER },
  text: { flex: 1 },
});
