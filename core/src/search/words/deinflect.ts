import { groupByKey } from "../../group-by-key.ts";
import { type Conjugation, CONJUGATIONS, type StemName } from "./conjugations.ts";
import { ENDINGS } from "./endings.ts";
import type { WordClass } from "./types.ts";

/** The hypothesis that some text is an inflection of the word `text` of class `wordClass`. */
export interface Deinflection {
  text: string;
  wordClass: WordClass;
  /** From the stem outwards. */
  forms: readonly string[];
  /** How many leading characters no rule touched. */
  rootLength: number;
}

interface Rule {
  inflectedEnding: string;
  dictionaryEnding: string;
  wordClass: WordClass;
  form: string;
  conjugatesAs?: WordClass;
}

interface RuleIndex {
  rulesByEnding: Map<string, Rule[]>;
  maxEndingLength: number;
}

/** 食べさせられたくなかった has five. */
const MAX_FORM_COUNT = 6;

const FORM_COST = 4;
/** These forms add little to a root, so they match by accident more often. */
const WEAK_FORM_COSTS: Record<string, number> = {
  stem: 70,
  "negative, casual": 70,
  command: 50,
  potential: 45,
  "with する": 30,
};

const INFLECTING_CLASSES = new Set(CONJUGATIONS.map(({ wordClass }) => wordClass));

export function canInflect(wordClass: WordClass): boolean {
  return INFLECTING_CLASSES.has(wordClass);
}

/** Returns how unlikely a word is to have all of `forms`. */
export function getFormsCost(forms: readonly string[]): number {
  return forms.reduce((sum, form) => sum + (WEAK_FORM_COSTS[form] ?? FORM_COST), 0);
}

function listRules({ wordClass, dictionaryEnding, stems }: Conjugation): Rule[] {
  return Object.entries(stems).flatMap(([stemName, stem]) =>
    stem === undefined
      ? []
      : ENDINGS[stemName as StemName].map(([text, form, conjugatesAs]) => ({
          inflectedEnding: stem + text,
          dictionaryEnding,
          wordClass,
          form,
          conjugatesAs,
        })),
  );
}

function buildRuleIndex(): RuleIndex {
  const rules = CONJUGATIONS.flatMap(listRules);
  return {
    rulesByEnding: groupByKey(rules, (rule) => rule.inflectedEnding),
    maxEndingLength: Math.max(...rules.map((rule) => rule.inflectedEnding.length)),
  };
}

let ruleIndex: RuleIndex | undefined;

/** Undoes each ending that `text` may have, shortest first. `outer` is what produced `text`. */
function undoEnding(text: string, outer?: Deinflection): Deinflection[] {
  const { rulesByEnding, maxEndingLength } = (ruleIndex ??= buildRuleIndex());
  const minRootLength = Math.max(0, text.length - maxEndingLength);
  const deinflections: Deinflection[] = [];
  for (let rootLength = text.length; rootLength >= minRootLength; rootLength--) {
    const rules = rulesByEnding.get(text.slice(rootLength));
    if (!rules) continue;
    for (const rule of rules) {
      if (outer && rule.conjugatesAs !== outer.wordClass) continue;
      deinflections.push({
        text: text.slice(0, rootLength) + rule.dictionaryEnding,
        wordClass: rule.wordClass,
        forms: outer ? [rule.form, ...outer.forms] : [rule.form],
        rootLength: outer ? Math.min(rootLength, outer.rootLength) : rootLength,
      });
    }
  }
  return deinflections;
}

/**
 * Returns every dictionary form that `text` could be an inflection of, those with the fewest endings
 * first. Most are not words: the caller checks each against a dictionary. Endings are in hiragana.
 */
export function deinflect(text: string): Deinflection[] {
  const queue = undoEnding(text);
  for (const deinflection of queue) {
    if (deinflection.forms.length < MAX_FORM_COUNT) {
      queue.push(...undoEnding(deinflection.text, deinflection));
    }
  }
  return queue;
}
