import {
  canReviewItem,
  getKanjiStatus,
  listOpenWordsWith,
  SKILLS,
  type KanjiSummary,
  type SetSource,
  type Skill,
} from "@sumizora/core";
import { router } from "expo-router";
import { useState } from "react";

import { PracticeTiles } from "@/components/study/PracticeTiles";
import { Button } from "@/components/ui/Button";
import { EqualRow } from "@/components/ui/EqualRow";
import { useWordScope } from "@/hooks/useStudyScope";
import { useUserServices } from "@/hooks/useUserServices";

import { useQueuePosition } from "./useSetScope";

export function SetActions({ source, items }: { source: SetSource; items: KanjiSummary[] }) {
  const { startSetPractice, lessonChoices } = useUserServices().study;
  const scope = useWordScope();
  const { isQueued } = useQueuePosition(source);
  const [isChoosingSkill, setIsChoosingSkill] = useState(false);

  const ids = items.map(({ id }) => id);
  const reviewableItems = items.filter(({ id }) => canReviewItem(id, scope));
  const hasLessons = items.some((item) => getKanjiStatus(item, scope) === "unseen");
  const hasCards: Record<Skill, boolean> = {
    meaning: reviewableItems.length > 0,
    writing: reviewableItems.some(({ isRadical }) => !isRadical),
    reading: isChoosingSkill && listOpenWordsWith(ids, scope).length > 0,
  };

  function openPractice(skill: Skill): void {
    setIsChoosingSkill(false);
    startSetPractice(skill, ids, scope.words);
    router.navigate("/session");
  }

  return (
    <>
      {isChoosingSkill && (
        <PracticeTiles skills={SKILLS.filter((skill) => hasCards[skill])} onSelect={openPractice} />
      )}
      <EqualRow>
        <Button
          label="Practise"
          variant={hasLessons ? "secondary" : "primary"}
          disabled={!hasCards.meaning}
          aria-expanded={isChoosingSkill}
          onPress={() => setIsChoosingSkill(!isChoosingSkill)}
        />
        {isQueued && (
          <Button
            label="Cancel Learn next"
            variant="secondary"
            onPress={() => lessonChoices.dequeueSet(source)}
          />
        )}
        {hasLessons && !isQueued && (
          <Button label="Learn next" onPress={() => lessonChoices.queueSet(source)} />
        )}
      </EqualRow>
    </>
  );
}
