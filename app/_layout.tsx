import { CrashScreen } from "@/components/errors/CrashScreen";
import { AppFrame } from "@/components/navigation/AppFrame";
import { RootStack } from "@/components/navigation/RootStack";

export const ErrorBoundary = CrashScreen;

// A boundary around each screen keeps the navigators mounted, so that the learner can leave it.
export const unstable_settings = { screenErrorBoundary: CrashScreen };

export default function RootLayout() {
  return (
    <AppFrame>
      <RootStack />
    </AppFrame>
  );
}
