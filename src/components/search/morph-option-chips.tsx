import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { Notice } from "@/components/ui/notice";
import { RetryNotice } from "@/components/ui/retry-notice";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { spacingScale } from "@/constants/layout";
import type { FilterForm } from "@/hooks/search/use-filter-form";
import { useMorphOptions } from "@/hooks/search/use-morph-options";
import { t } from "@/i18n";
import { formatListingCount } from "@/utils/search/filter-text";
import { toggleItem } from "@/utils/toggle-item";

/** The server's limit. */
const MAX_SELECTED_MORPH_COUNT = 20;
const SKELETON_CHIP_WIDTHS = [122, 108, 96, 112, 88, 104, 116, 92, 124];

export function MorphOptionChips({ form, morphQuery }: { form: FilterForm; morphQuery: string }) {
  const { options, isLoading, error, canExpand, expandOptions, retryLoading } = useMorphOptions(form, morphQuery);
  const selectedNames = form.filters.morph;

  function toggleMorph(name: string): void {
    form.updateDraft({ morph: toggleItem(selectedNames, name).slice(0, MAX_SELECTED_MORPH_COUNT) });
  }

  if (isLoading) return <MorphChipsSkeleton />;
  if (options.length === 0 && !error) {
    const text = morphQuery ? t("search.morph.noneFound", { query: morphQuery }) : t("search.morph.noneAvailable");
    return <Notice tone="neutral" icon="leaf-outline" text={text} />;
  }
  return (
    <>
      <ChipGroup>
        {options.map(({ name, listingCount }) => (
          <Chip
            key={name}
            role="checkbox"
            label={name}
            variant={listingCount?.count === 0 ? "muted" : "outlined"}
            detail={listingCount && formatListingCount(listingCount)}
            icon={selectedNames.includes(name) ? "checkmark" : undefined}
            isSelected={selectedNames.includes(name)}
            onPress={() => toggleMorph(name)}
          />
        ))}
        {canExpand && (
          <Chip
            label={t("search.morph.showMore")}
            variant="tinted"
            trailingIcon="chevron-down"
            onPress={expandOptions}
          />
        )}
      </ChipGroup>
      {error && <RetryNotice error={error} onRetry={retryLoading} />}
      {selectedNames.length === MAX_SELECTED_MORPH_COUNT && (
        <Notice tone="neutral" text={t("search.morph.limitReached", { count: MAX_SELECTED_MORPH_COUNT })} />
      )}
    </>
  );
}

function MorphChipsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_CHIP_WIDTHS.map((width) => (
        <SkeletonBlock key={width} width={width} height={36} radius="full" />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: "row", flexWrap: "wrap", gap: spacingScale.sm, paddingVertical: spacingScale.xs },
});
