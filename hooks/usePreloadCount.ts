import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";

const STEP_INTERVAL_MS = 300;

/** Counts from 0 up to `stepCount`, slowly, and only while the calling screen is focused. */
export function usePreloadCount(stepCount: number): number {
  const navigation = useNavigation();
  const [count, setCount] = useState(0);

  useEffect(() => {
    if (count === stepCount) return;
    const timer = setInterval(() => {
      if (navigation.isFocused()) setCount(count + 1);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [count, navigation, stepCount]);

  return count;
}
