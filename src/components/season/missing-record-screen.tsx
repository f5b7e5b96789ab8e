import { router } from "expo-router";

import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { NotFoundScreen } from "@/components/ui/not-found-screen";
import { BackButton, ScreenFrame } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { t } from "@/i18n";

const listPaths = { pairing: "/pairings", clutch: "/clutches", hatchling: "/eggs" } as const;

/** A record counts as not found only once this device has synced. */
export function MissingRecordScreen({ kind }: { kind: keyof typeof listPaths }) {
  const { isLoaded } = useRecordsQuery();
  if (!isLoaded) {
    return (
      <ScreenFrame header={<BackButton />}>
        <ScrollContent>
          <RecordsPlaceholder />
        </ScrollContent>
      </ScreenFrame>
    );
  }
  return (
    <NotFoundScreen
      title={t(`season.${kind}.notFoundTitle`)}
      message={t(`season.${kind}.notFoundMessage`)}
      action={{ label: t(`season.${kind}.notFoundAction`), onPress: () => router.dismissTo(listPaths[kind]) }}
    />
  );
}
