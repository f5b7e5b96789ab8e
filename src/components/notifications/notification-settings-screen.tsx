import { PermissionCard } from "@/components/notifications/permission-card";
import { SavedSearchToggles } from "@/components/search/saved-search-toggles";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { QueryError } from "@/components/ui/query-error";
import { RowGroup } from "@/components/ui/row-group";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { ToggleRow } from "@/components/ui/toggle-row";
import { useChangeToggle, useTogglesQuery } from "@/hooks/notifications/use-notification-toggles";
import { t } from "@/i18n";

const TOGGLE_ROWS = [
  { name: "chat", icon: "chatbubble-outline" },
  { name: "reviews", icon: "star-outline" },
  { name: "lounge", icon: "people-outline" },
  { name: "eggs", icon: "egg-outline" },
  { name: "daily", icon: "newspaper-outline" },
] as const;

export function NotificationSettingsScreen() {
  return (
    <StackScreen title={t("notifications.title")} offlineText={t("common.offlineForm")}>
      <ScrollContent>
        <PermissionCard />
        <ContentSection title={t("notifications.settings.heading")}>
          <ToggleGroup />
        </ContentSection>
        <SavedSearchToggles />
        <AppText variant="caption" color="mutedForeground" align="center">
          {t("notifications.settings.footnote")}
        </AppText>
      </ScrollContent>
    </StackScreen>
  );
}

function ToggleGroup() {
  const { data: toggles, error, refetch } = useTogglesQuery();
  const changeToggle = useChangeToggle();

  if (!toggles)
    return error ? <QueryError error={error} onRetry={refetch} /> : <RowsSkeleton rowCount={TOGGLE_ROWS.length} />;
  return (
    <RowGroup>
      {TOGGLE_ROWS.map(({ name, icon }) => (
        <ToggleRow
          key={name}
          icon={icon}
          title={t(`notifications.settings.${name}.title`)}
          subtitle={t(`notifications.settings.${name}.subtitle`)}
          value={toggles[name]}
          onChange={(isOn) => changeToggle({ name, isOn })}
        />
      ))}
    </RowGroup>
  );
}
