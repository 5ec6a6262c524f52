export { ImportScreen as default } from "@/features/csv/components/ImportScreen";
