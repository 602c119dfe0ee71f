import type { PropsWithChildren, ReactNode } from "react";

import { SkyScreen } from "@/components/sky/SkyScreen";
import { ShowcaseSky } from "@/components/sky/ShowcaseSky";
import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { navigateBack } from "@/services/navigation";

interface UpgradeLayoutProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Precedes the benefits, which would push it off a small screen. */
  notice?: ReactNode;
  footer?: ReactNode;
}

/** The sky and the benefits, which every state of the Paywall shows. */
export function UpgradeLayout({
  title = "Open the whole sky",
  notice,
  children,
  ...screenProps
}: UpgradeLayoutProps) {
  return (
    <SkyScreen
      backdrop={<ShowcaseSky learnedFraction={0.5} />}
      title={title}
      onClose={navigateBack}
      {...screenProps}
    >
      {notice}
      <ListCard>
        <ListRow icon="sparkles" label="All 2,136 common-use kanji" />
        <ListRow icon="school" label="Stories and writing, N4 to N1" />
        <ListRow icon="trending-up" label="Insights on your growth" />
      </ListCard>
      {children}
    </SkyScreen>
  );
}
