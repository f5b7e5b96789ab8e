export { PairingListScreen as default } from "@/components/season/pairing-list-screen";
