import { CONJUGATIONS, type StemName } from "./conjugations.ts";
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

/** 食べさせられたくなかった has five. */
const MAX_FORM_COUNT = 6;

const FORM_COST = 4;
/** These forms add little to a root, so they match by accident more often. */
const WEAK_FORM_COSTS: Record<string, number> = {
  stem: 70,
  command: 50,
  potential: 45,
  "with する": 30,
};

/** Returns how unlikely a word is to have all of `forms`. */
export function getFormsCost(forms: readonly string[]): number {
  return forms.reduce((sum, form) => sum + (WEAK_FORM_COSTS[form] ?? FORM_COST), 0);
}

function listRules(): Rule[] {
  return CONJUGATIONS.flatMap(({ wordClass, dictionaryEnding, stems }) =>
    Object.entries(stems).flatMap(([stemName, stem]) =>
      stem === undefined
        ? []
        : ENDINGS[stemName as StemName].map(([text, form, conjugatesAs]) => ({
            inflectedEnding: stem + text,
            dictionaryEnding,
            wordClass,
            form,
            conjugatesAs,
          })),
    ),
  );
}

/** A trie of the inflected endings, read from their last character. */
interface RuleNode {
  rules: Rule[];
  children: Map<string, RuleNode>;
}

function buildRuleTrie(): RuleNode {
  const root: RuleNode = { rules: [], children: new Map() };
  for (const rule of listRules()) {
    let node = root;
    for (const character of [...rule.inflectedEnding].reverse()) {
      const child = node.children.get(character) ?? { rules: [], children: new Map() };
      node.children.set(character, child);
      node = child;
    }
    node.rules.push(rule);
  }
  return root;
}

let ruleTrie: RuleNode | undefined;

function findRules(text: string): Rule[] {
  const rules: Rule[] = [];
  let node: RuleNode | undefined = (ruleTrie ??= buildRuleTrie());
  for (let offset = text.length - 1; node; offset--) {
    rules.push(...node.rules);
    node = node.children.get(text.charAt(offset));
  }
  return rules;
}

function undoEnding(text: string, outer?: Deinflection): Deinflection[] {
  return findRules(text)
    .filter((rule) => !outer || rule.conjugatesAs === outer.wordClass)
    .map(({ inflectedEnding, dictionaryEnding, wordClass, form }) => {
      const rootLength = text.length - inflectedEnding.length;
      return {
        text: text.slice(0, rootLength) + dictionaryEnding,
        wordClass,
        forms: outer ? [form, ...outer.forms] : [form],
        rootLength: Math.min(rootLength, outer?.rootLength ?? rootLength),
      };
    });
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
