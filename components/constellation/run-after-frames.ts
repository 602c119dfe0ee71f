import type { Dispose } from "@/services/ports";

export function runAfterFrames(frameCount: number, callback: () => void): Dispose {
  let remainingCount = frameCount;
  let requestId = requestAnimationFrame(function countFrame() {
    remainingCount -= 1;
    if (remainingCount === 0) callback();
    else requestId = requestAnimationFrame(countFrame);
  });
  return () => cancelAnimationFrame(requestId);
}
