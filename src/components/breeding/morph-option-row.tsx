import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { ListRow } from "@/components/ui/list-row";
import { SelectionMark } from "@/components/ui/selection-mark";
import { Touchable } from "@/components/ui/touchable";
import { spacingScale } from "@/constants/layout";
import type { MorphOption } from "@/utils/breeding/morph-options";
import { joinWithCommas } from "@/utils/join-text";

interface MorphOptionRowProps {
  option: MorphOption;
  selectedForm: string | undefined;
  /** The form that a tap on the row selects. */
  defaultForm: string;
  onChange: (form: string | null) => void;
}

export function MorphOptionRow({ option, selectedForm, defaultForm, onChange }: MorphOptionRowProps) {
  const isSelected = selectedForm !== undefined;
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={joinWithCommas(option.name, option.description)}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? null : defaultForm)}
      >
        <ListRow
          title={option.name}
          subtitle={option.description}
          trailing={<SelectionMark isSelected={isSelected} />}
        />
      </Touchable>
      {isSelected && option.forms.length > 1 && (
        <View style={styles.forms}>
          <ChipGroup role="radiogroup" aria-label={option.name}>
            {option.forms.map(({ label, morph }) => (
              <Chip
                key={morph}
                role="radio"
                label={label}
                isSelected={morph === selectedForm}
                onPress={() => onChange(morph)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  forms: { paddingBottom: spacingScale.md },
});
