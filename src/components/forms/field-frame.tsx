import { use, useImperativeHandle, useRef, type ComponentRef, type ReactNode, type Ref } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { ScrollToFieldContext } from "@/components/forms/form-body";
import { AppText } from "@/components/ui/app-text";
import { spacingScale } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/use-announcement";

/** Binds a field component to a form field whose value has the type `Value`. */
export interface FieldBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
}

interface FieldFrameProps {
  /** Pass `field.ref` of a field without a text input: react-hook-form then scrolls to it when it is invalid. */
  ref?: Ref<{ focus: () => void }>;
  /** Omitted for a row in a RowGroup, which has its own title. */
  label?: string;
  hint?: string;
  errorText?: string;
  children: ReactNode;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({ ref, label, hint, errorText, children }: FieldFrameProps) {
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const scrollToField = use(ScrollToFieldContext);
  useImperativeHandle(ref, () => ({ focus: () => viewRef.current && scrollToField?.(viewRef.current) }));
  useAnnouncement(errorText);

  const footnote = errorText ?? hint;
  return (
    <View ref={viewRef} collapsable={false}>
      {label ? (
        <AppText variant="overline" color="mutedForeground" style={styles.label}>
          {label}
        </AppText>
      ) : null}
      {children}
      {footnote ? (
        <AppText
          role={errorText ? "alert" : undefined}
          variant="caption"
          color={errorText ? "destructive" : "mutedForeground"}
          style={label ? styles.footnote : styles.rowFootnote}
        >
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: spacingScale.sm },
  footnote: { marginTop: 6 },
  rowFootnote: { marginBottom: spacingScale.md },
});
