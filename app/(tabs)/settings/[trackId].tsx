export { TrackSettingsScreen as default } from "@/features/settings/components/TrackSettingsScreen";
