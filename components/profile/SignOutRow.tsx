import { useSyncState } from "@/components/sync/useSyncState";
import { confirmAction } from "@/components/ui/confirm-action";
import { ListRow } from "@/components/ui/ListRow";
import { useServices } from "@/hooks/useServices";
import { formatCount } from "@/services/format";

export function SignOutRow() {
  const { signOut } = useServices().auth;
  const { unsentCount } = useSyncState();

  function confirmSignOut(): void {
    confirmAction({
      title: "Sign out before syncing?",
      message: `This device holds ${formatCount(unsentCount, "unsent review")}. Nothing is lost, but your other devices won’t catch up until you sign in here again.`,
      confirmLabel: "Sign out anyway",
      onConfirm: signOut,
    });
  }

  return (
    <ListRow label="Sign out" color="accent" onPress={unsentCount > 0 ? confirmSignOut : signOut} />
  );
}
