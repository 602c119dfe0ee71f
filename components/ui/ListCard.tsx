import { Children, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";

import { Card } from "./Card";
import { Separator } from "./Separator";

/** Shows its children as the rows of one card, with inset hairlines between them. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Separator />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
