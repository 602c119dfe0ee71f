import { getCatalogueIndex } from "@sumizora/core";
import { useLocalSearchParams } from "expo-router";

import { CataloguePending } from "@/components/kanji/CataloguePending";
import { NotFoundScreen } from "@/components/navigation/NotFoundScreen";
import { Button } from "@/components/ui/Button";
import { MessageScreen } from "@/components/ui/MessageScreen";
import { UnlockPrompt } from "@/components/upgrade/UnlockPrompt";
import { useAccess } from "@/hooks/useAccess";
import { useKanji } from "@/hooks/useCatalogue";
import { navigateBack } from "@/services/navigation";

import { WritingPractice } from "./WritingPractice";

export function WriteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { isLocked } = useAccess();
  const kanji = useKanji(id);
  const summary = getCatalogueIndex().itemsById.get(id);

  if (!summary) return <NotFoundScreen />;
  if (kanji && !isLocked(kanji)) return <WritingPractice key={id} kanji={kanji} />;
  return (
    <MessageScreen>
      {isLocked(summary) ? (
        <UnlockPrompt
          title={`“${summary.keyword}” is locked`}
          message="Subscribe to practise writing every kanji beyond N5."
        />
      ) : (
        <CataloguePending />
      )}
      <Button label="Close" variant="plain" onPress={navigateBack} />
    </MessageScreen>
  );
}
