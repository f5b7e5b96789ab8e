export { PendingEditsScreen as default } from "@/components/breeding/pending-edits-screen";
