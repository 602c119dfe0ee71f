import Constants from "expo-constants";
import { router } from "expo-router";

import { ReminderCard } from "@/components/reminder/ReminderCard";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { SubscriptionCard } from "@/components/upgrade/SubscriptionCard";

import { AccountCard } from "./AccountCard";
import { ExportRow } from "./ExportRow";
import { PreferencesCard } from "./PreferencesCard";
import { SignOutRow } from "./SignOutRow";

export function ProfileScreen() {
  return (
    <Screen title="Profile">
      <AccountCard />
      <SubscriptionCard />
      <PreferencesCard />
      <ReminderCard />
      <ListCard>
        <ListRow label="Kanji I already know" onPress={() => router.push("/known")} />
        <ExportRow />
        <ListRow
          label="About and credits"
          value={Constants.expoConfig?.version}
          onPress={() => router.push("/about")}
        />
      </ListCard>
      <ListCard>
        <SignOutRow />
        <ListRow
          label="Delete account"
          color="danger"
          onPress={() => router.push("/delete-account")}
        />
      </ListCard>
    </Screen>
  );
}
