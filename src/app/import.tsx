export { ImportScreen as default } from "@/components/spreadsheets/import-screen";
