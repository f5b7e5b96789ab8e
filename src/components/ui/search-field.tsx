import { View } from "react-native";

import { AppTextInput, type AppTextInputProps } from "@/components/ui/app-text-input";
import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { MAX_NAME_LENGTH } from "@/constants/input-limits";
import { radiusScale, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";

interface SearchFieldProps extends Omit<AppTextInputProps, "style"> {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="mutedForeground" />
      <AppTextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_NAME_LENGTH}
        style={styles.input}
        {...props}
      />
      {props.value !== "" && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t("common.clearSearch")}
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacingScale.lg,
    borderRadius: radiusScale.full,
    backgroundColor: colors.muted,
  },
  input: { flex: 1, minWidth: 0, minHeight: 46, paddingHorizontal: spacingScale.sm },
}));
