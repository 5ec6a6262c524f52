export { EditPlacementScreen as default } from "@/features/history/components/EditPlacementScreen";
