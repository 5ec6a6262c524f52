export { ConfirmPlacementScreen as default } from "@/features/home/components/ConfirmPlacementScreen";
