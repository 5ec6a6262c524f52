export { AreasScreen as default } from "@/features/settings/components/AreasScreen";
