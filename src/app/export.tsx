export { ExportScreen as default } from "@/components/spreadsheets/export-screen";
