import { useUserServices } from "@/hooks/useUserServices";

export function useReviewLog() {
  const { recordReviews, undoReview } = useUserServices().reviewLog;
  return { recordReviews, undoReview };
}
