import { router } from "expo-router";

import { RecordFallbackScreen } from "@/components/breeding/record-fallback-screen";
import { t } from "@/i18n";

const listPaths = { pairing: "/pairings", clutch: "/clutches", hatchling: "/eggs" } as const;

export function MissingRecordScreen({ kind }: { kind: keyof typeof listPaths }) {
  return (
    <RecordFallbackScreen
      title={t(`season.${kind}.notFoundTitle`)}
      message={t(`season.${kind}.notFoundMessage`)}
      action={{ label: t(`season.${kind}.notFoundAction`), onPress: () => router.dismissTo(listPaths[kind]) }}
    />
  );
}
