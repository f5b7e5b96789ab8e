import { t } from "@/i18n";

export const SEX_OPTIONS = [
  { value: "female", label: t("catalog.sex.female"), icon: "female", iconColor: "female" },
  { value: "male", label: t("catalog.sex.male"), icon: "male", iconColor: "male" },
  { value: "unsexed", label: t("catalog.sex.unsexed") },
] as const;
