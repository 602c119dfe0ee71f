import { JLPT_LEVELS, type JlptLevel } from "@sumizora/core";
import { useLocalSearchParams } from "expo-router";

/** Returns the level of a route parameter such as "N3", or undefined for any other value. */
export function useLevelParam(): JlptLevel | undefined {
  const { name } = useLocalSearchParams<{ name: string }>();
  return JLPT_LEVELS.find((level) => `N${level}` === name.toUpperCase());
}
