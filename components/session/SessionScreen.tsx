import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useStudyService, useStudyState } from "@/hooks/useStudyService";
import { useTheme } from "@/hooks/useTheme";
import { navigateBack } from "@/services/navigation";
import { getCurrentCard } from "@/services/study/session-state";

import { CardStack } from "./CardStack";
import { ItemSheet } from "./ItemSheet";
import { SessionHeader } from "./SessionHeader";
import { SummaryView } from "./SummaryView";

export function SessionScreen() {
  const { colors } = useTheme();
  const { top, bottom, left, right } = useScreenInsets();
  const { resumeSession } = useStudyService();
  const session = useStudyState((state) => state.session);
  const [sheetItemId, setSheetItemId] = useState<string>();

  const card = session && getCurrentCard(session);
  const hasSummary = session !== null && !card && session.reviews.length > 0;
  const isEmpty = !card && !hasSummary;

  useEffect(resumeSession, [resumeSession]);
  useFocusEffect(
    useCallback(() => {
      if (isEmpty) navigateBack();
    }, [isEmpty]),
  );

  const safePadding = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      {card && (
        <View style={[styles.fill, safePadding]}>
          <SessionHeader cardIndex={session.cardIndex} cardCount={session.cards.length} />
          <CardStack session={session} onOpenItem={setSheetItemId} />
        </View>
      )}
      {hasSummary && <SummaryView reviews={session.reviews} onOpenItem={setSheetItemId} />}
      {sheetItemId !== undefined && (
        <ItemSheet
          kanjiId={sheetItemId}
          onOpenItem={setSheetItemId}
          onClose={() => setSheetItemId(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
