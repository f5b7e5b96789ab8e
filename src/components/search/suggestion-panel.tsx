import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SearchShortcuts } from "@/components/search/search-shortcuts";
import { SuggestionList } from "@/components/search/suggestion-list";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import type { SearchInput } from "@/hooks/search/use-search-input";
import { createStylesHook } from "@/hooks/use-color-tokens";

/** Covers the results while the search field is edited. */
export function SuggestionPanel({ input }: { input: SearchInput }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.panel}>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacingScale.lg }]}
      >
        {input.text.trim() === "" ? <SearchShortcuts input={input} /> : <SuggestionList input={input} />}
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { position: "absolute", inset: 0, paddingTop: spacingScale.sm, backgroundColor: colors.background },
  content: { gap: spacingScale.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: spacingScale.md },
}));
