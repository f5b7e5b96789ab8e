import { useController, type Control } from "react-hook-form";
import { StyleSheet } from "react-native";

import type { ReviewWrite } from "@/api/schema";
import { FieldFrame } from "@/components/forms/field-frame";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { HStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { spacingScale } from "@/constants/layout";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";
import { getStarIcon, STAR_VALUES } from "@/utils/reviews/star-rating";

export function StarField({ control }: { control: Control<ReviewWrite> }) {
  const { playHaptic } = useServices();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: "stars" });
  const selectedStars = STAR_VALUES.find((stars) => stars === value);
  const verdict = t(selectedStars ? `reviews.editor.verdict.${selectedStars}` : "reviews.editor.starsPrompt");

  function selectStars(stars: number): void {
    playHaptic("selection");
    onChange(stars);
  }

  return (
    <FieldFrame ref={ref}>
      <HStack role="radiogroup" aria-label={t("reviews.editor.starsLabel")} justify="center">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t("reviews.stars", { count: stars })}
            aria-checked={stars === value}
            onPress={() => selectStars(stars)}
            style={styles.star}
          >
            <Icon name={getStarIcon(value, stars)} size={40} color="accent" />
          </Touchable>
        ))}
      </HStack>
      <AppText
        role={error && "alert"}
        variant="control"
        color={error ? "destructive" : "mutedForeground"}
        align="center"
      >
        {error?.message ?? verdict}
      </AppText>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  star: { padding: spacingScale.xs },
});
