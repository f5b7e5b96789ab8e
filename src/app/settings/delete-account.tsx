export { DeleteAccountScreen as default } from "@/components/accounts/settings/delete-account-screen";
