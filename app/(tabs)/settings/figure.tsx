export { FigureScreen as default } from "@/features/settings/components/FigureScreen";
