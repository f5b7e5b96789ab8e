import { router, type Href } from "expo-router";
import { StyleSheet } from "react-native";

import type { Magazine } from "@/api/schema";
import { AppText } from "@/components/ui/app-text";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { RowGroup } from "@/components/ui/row-group";
import { VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { listRemainingSteps, SETUP_STEPS, type SetupStep } from "@/utils/breeders/setup-steps";
import { joinWithDots } from "@/utils/join-text";

const linksByStep: Record<SetupStep, { icon: IconName; href: Href }> = {
  cover: { icon: "image-outline", href: "/magazine/edit" },
  story: { icon: "book-outline", href: "/magazine/edit" },
  shopInfo: { icon: "storefront-outline", href: "/magazine/edit" },
  listing: { icon: "pricetag-outline", href: "/listings/new" },
};

/** Shows the owner what the page still lacks. */
export function SetupChecklist({ magazine }: { magazine: Magazine }) {
  const remainingSteps = listRemainingSteps(magazine);
  if (remainingSteps.length === 0) return null;

  const stepCount = SETUP_STEPS.length;
  const completedCount = stepCount - remainingSteps.length;
  const progressText = t("breeders.setup.progress", { completedCount, stepCount });
  return (
    <RowGroup>
      <VStack gap="sm" style={styles.header}>
        <VStack>
          <AppText role="heading" variant="sectionTitle">
            {t("breeders.setup.title")}
          </AppText>
          <AppText variant="caption" color="mutedForeground">
            {joinWithDots(progressText, t("breeders.setup.privacy"))}
          </AppText>
        </VStack>
        <ProgressBar label={progressText} fraction={completedCount / stepCount} />
      </VStack>
      {remainingSteps.map((step) => (
        <ListRow
          key={step}
          icon={linksByStep[step].icon}
          title={t(`breeders.setup.${step}.title`)}
          subtitle={t(`breeders.setup.${step}.subtitle`)}
          onPress={() => router.navigate(linksByStep[step].href)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacingScale.lg },
});
