import { AppText } from "@/components/ui/app-text";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconCircle } from "@/components/ui/icon-circle";
import { HStack, VStack } from "@/components/ui/stack";
import { usePushPermission, useRequestPushPermission } from "@/hooks/notifications/use-push-permission";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";

const permissionIcons = {
  granted: { icon: "notifications", tone: "brand" },
  undetermined: { icon: "notifications-outline", tone: "accent" },
  denied: { icon: "notifications-off-outline", tone: "destructive" },
} as const;

/** The state of the system's notification permission, and the way to grant it. */
export function PermissionCard() {
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const { openSystemSettings } = useServices();
  if (!permission) return null;

  return (
    <Card>
      <VStack gap="md">
        <HStack gap="md">
          <IconCircle {...permissionIcons[permission]} size={48} />
          <VStack gap="xs" isFlexible>
            <AppText variant="cardTitle">{t(`notifications.permission.${permission}.title`)}</AppText>
            <AppText variant="caption" color="mutedForeground">
              {t(`notifications.permission.${permission}.message`)}
            </AppText>
          </VStack>
        </HStack>
        {permission === "undetermined" && (
          <Button isCompact label={t("notifications.permission.allow")} onPress={requestPermission} />
        )}
        {permission === "denied" && <Button isCompact label={t("common.openSettings")} onPress={openSystemSettings} />}
      </VStack>
    </Card>
  );
}
