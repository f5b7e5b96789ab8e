import { getErrorText } from "@/api/error-text";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { Notice } from "@/components/ui/notice";
import { HStack, VStack } from "@/components/ui/stack";
import { t } from "@/i18n";

interface EmptySectionCardProps {
  icon: IconName;
  title: string;
  message: string;
}

export function EmptySectionCard({ icon, title, message }: EmptySectionCardProps) {
  return (
    <Card>
      <HStack gap="md">
        <IconCircle icon={icon} size={48} />
        <VStack isFlexible>
          <AppText variant="emphasis">{title}</AppText>
          <AppText variant="caption" color="mutedForeground">
            {message}
          </AppText>
        </VStack>
      </HStack>
    </Card>
  );
}

export function SectionError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  return <Notice text={getErrorText(error)} action={{ label: t("common.retry"), onPress: onRetry }} />;
}
