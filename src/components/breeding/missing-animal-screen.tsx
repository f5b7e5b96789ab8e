import { router } from "expo-router";

import { RecordFallbackScreen } from "@/components/breeding/record-fallback-screen";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { t } from "@/i18n";

export function MissingAnimalScreen() {
  return (
    <RecordFallbackScreen
      title={t("breeding.notFound.title")}
      message={t("breeding.notFound.message")}
      action={{ label: t("breeding.notFound.action"), onPress: () => router.dismissTo("/animals") }}
      skeleton={
        <Skeleton>
          <SkeletonBlock aspectRatio={1.3} radius="card" />
          <SkeletonBlock width="50%" height={30} />
          <SkeletonBlock width="75%" height={18} />
          <SkeletonBlock height={92} radius="card" />
        </Skeleton>
      }
    />
  );
}
