import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";

interface ChartCardProps extends PropsWithChildren {
  title: string;
  hasData: boolean;
  /** Says how to get data. */
  emptyMessage: string;
}

export function ChartCard({ title, hasData, emptyMessage, children }: ChartCardProps) {
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong" role="heading" aria-level={3}>
        {title}
      </AppText>
      {hasData ? (
        children
      ) : (
        <AppText variant="callout" color="muted">
          {emptyMessage}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});
