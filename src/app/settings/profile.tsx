export { ProfileEditorScreen as default } from "@/components/accounts/profile/profile-editor-screen";
