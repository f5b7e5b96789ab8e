export { PasswordScreen as default } from "@/components/accounts/settings/password-screen";
