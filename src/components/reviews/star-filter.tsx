import { Chip } from "@/components/ui/chip";
import { ChipScroller } from "@/components/ui/chip-group";
import { t } from "@/i18n";
import { listStarBuckets } from "@/utils/reviews/star-rating";

interface StarFilterProps {
  starCounts: number[];
  /** Undefined selects every review. */
  selectedStars: number | undefined;
  onChange: (stars: number | undefined) => void;
}

export function StarFilter({ starCounts, selectedStars, onChange }: StarFilterProps) {
  const buckets = listStarBuckets(starCounts).filter(({ count }) => count > 0);
  if (buckets.length < 2) return null;
  return (
    <ChipScroller>
      <Chip
        role="radio"
        label={t("reviews.all")}
        isSelected={selectedStars === undefined}
        onPress={() => onChange(undefined)}
      />
      {buckets.map(({ stars, label }) => (
        <Chip
          key={stars}
          role="radio"
          label={t("reviews.stars", { count: stars })}
          accessibilityLabel={label}
          isSelected={stars === selectedStars}
          onPress={() => onChange(stars)}
        />
      ))}
    </ChipScroller>
  );
}
