import { View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, radiusScale, RAISED_SHADOW, spacingScale } from "@/constants/layout";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { useServices } from "@/hooks/use-services";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { playHaptic } = useServices();

  function selectValue(selectedValue: Value): void {
    playHaptic("selection");
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(option.value)}
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText variant="control" color={isSelected ? "foreground" : "mutedForeground"} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: "row", borderRadius: radiusScale.full, backgroundColor: colors.muted },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  pill: { flexGrow: 1, justifyContent: "center", paddingHorizontal: spacingScale.sm, borderRadius: radiusScale.full },
  selectedPill: { backgroundColor: colors.raised, boxShadow: RAISED_SHADOW },
}));
