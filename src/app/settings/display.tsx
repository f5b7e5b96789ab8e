export { DisplayScreen as default } from "@/components/accounts/settings/display-screen";
