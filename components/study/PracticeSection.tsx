import { listPracticeSkills, type Skill } from "@sumizora/core";
import { router } from "expo-router";

import { Section } from "@/components/ui/Section";
import { useWordScope } from "@/hooks/useStudyScope";
import { useToday } from "@/hooks/useToday";
import { useUserServices } from "@/hooks/useUserServices";

import { PracticeTiles } from "./PracticeTiles";

export function PracticeSection() {
  const { startPractice } = useUserServices().study;
  const scope = useWordScope();
  const skills = listPracticeSkills({ ...scope, today: useToday() });

  function openPractice(skill: Skill): void {
    startPractice(skill, scope.words);
    router.navigate("/session");
  }

  if (skills.length === 0) return null;
  return (
    <Section title="Practise">
      <PracticeTiles skills={skills} onSelect={openPractice} />
    </Section>
  );
}
