import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { HStack, VStack } from "@/components/ui/stack";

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
