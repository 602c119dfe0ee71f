import { useEffect, useState } from "react";

import { TextButton } from "@/components/ui/TextButton";
import { showToast } from "@/services/toast";

/** Gives the mail time to arrive, and keeps repeated taps under the server's rate limit. */
const COOLDOWN_SECONDS = 30;

interface ResendCodeButtonProps {
  sendCode: () => Promise<void>;
  onError: (error: unknown) => void;
}

export function ResendCodeButton({ sendCode, onError }: ResendCodeButtonProps) {
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (remainingSeconds === 0) return;
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1_000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  async function resendCode() {
    setRemainingSeconds(COOLDOWN_SECONDS);
    try {
      await sendCode();
      showToast({ message: "A new code is on its way. Check your spam folder too." });
    } catch (error) {
      setRemainingSeconds(0);
      onError(error);
    }
  }

  return (
    <TextButton
      label={isCoolingDown ? `Send a new code in ${remainingSeconds} s` : "Send a new code"}
      color={isCoolingDown ? "text" : "accent"}
      disabled={isCoolingDown}
      onPress={resendCode}
    />
  );
}
