export { SyncScreen as default } from "@/features/settings/components/SyncScreen";
