export { useSyncState } from "@/components/sync/useSyncState";
