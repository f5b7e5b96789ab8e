import { useState } from "react";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/components/forms/text-field";
import { IconButton } from "@/components/ui/icon-button";
import { t } from "@/i18n";
import { MIN_PASSWORD_LENGTH } from "@/utils/accounts/credential-schemas";

export function EmailField<Values extends FieldValues>(props: Omit<TextFieldProps<Values, Values>, "label">) {
  return (
    <TextField
      label={t("accounts.email")}
      placeholder={t("accounts.emailPlaceholder")}
      inputMode="email"
      autoComplete="email"
      // iOS offers a saved password only beside a username field.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

interface PasswordFieldProps<Values extends FieldValues> extends TextFieldProps<Values, Values> {
  isNew?: boolean;
}

export function PasswordField<Values extends FieldValues>({ isNew, ...props }: PasswordFieldProps<Values>) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      placeholder={
        isNew ? t("accounts.newPasswordPlaceholder", { min: MIN_PASSWORD_LENGTH }) : t("accounts.passwordPlaceholder")
      }
      secureTextEntry={!isVisible}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "accounts.hidePassword" : "accounts.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
