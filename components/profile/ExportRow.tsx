import { useTransition } from "react";

import { confirmAction } from "@/components/ui/confirm-action";
import { ListRow } from "@/components/ui/ListRow";
import { useUserServices } from "@/hooks/useUserServices";
import { shareJsonFile } from "@/services/platform/share-file";
import { EXPORT_FILE_NAME } from "@/services/storage/device-storage";
import { showToast } from "@/services/toast";

import { describeOmissions } from "./describe-omissions";

export function ExportRow() {
  const { exportData } = useUserServices();
  const [isPending, startTransition] = useTransition();

  async function prepareExport(): Promise<void> {
    const data = await exportData();
    if (!data) return;
    if (!data.omissions) return shareExport(data);
    confirmAction({
      title: "Export only part of your data?",
      message: describeOmissions(data.omissions, Date.parse(data.exportedAt)),
      confirmLabel: "Export anyway",
      onConfirm: () => void shareExport(data),
    });
  }

  if (isPending) return <ListRow label="Export my data" value="Preparing…" />;
  return <ListRow label="Export my data" onPress={() => startTransition(prepareExport)} />;
}

async function shareExport(data: object): Promise<void> {
  try {
    await shareJsonFile(EXPORT_FILE_NAME, JSON.stringify(data));
  } catch {
    showToast({ message: "The export didn’t finish. Check that this device has free space." });
  }
}
