export { AppInfoScreen as default } from "@/components/accounts/settings/app-info-screen";
