import { AppFrame } from "@/components/navigation/AppFrame";
import { RootStack } from "@/components/navigation/RootStack";

export default function RootLayout() {
  return (
    <AppFrame>
      <RootStack />
    </AppFrame>
  );
}
