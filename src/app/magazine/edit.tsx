export { MagazineEditorScreen as default } from "@/components/breeders/magazine-editor-screen";
