import { useTransition } from "react";

import { ListRow } from "@/components/ui/ListRow";
import { useUserServices } from "@/hooks/useUserServices";
import { shareJsonFile } from "@/services/platform/share-file";
import { EXPORT_FILE_NAME } from "@/services/storage/device-storage";
import { showToast } from "@/services/toast";

export function ExportRow() {
  const { exportData } = useUserServices();
  const [isPending, startTransition] = useTransition();

  async function shareExport(): Promise<void> {
    try {
      await shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(await exportData()));
    } catch {
      showToast({ message: "The export didn’t finish. Check your connection and free space." });
    }
  }

  if (isPending) return <ListRow label="Export my data" value="Preparing…" />;
  return <ListRow label="Export my data" onPress={() => startTransition(shareExport)} />;
}
