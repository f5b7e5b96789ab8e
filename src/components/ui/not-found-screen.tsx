import { router } from "expo-router";

import type { ButtonAction } from "@/components/ui/button";
import { EmptyMessage } from "@/components/ui/empty-message";
import { BackButton, ScreenFrame } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { t } from "@/i18n";

interface NotFoundScreenProps {
  title?: string;
  message?: string;
  /** The way on. By default it leads to Discover. */
  action?: ButtonAction;
}

export function NotFoundScreen({ title, message, action }: NotFoundScreenProps) {
  return (
    <ScreenFrame header={<BackButton />}>
      <ScrollContent>
        <EmptyMessage
          icon="footsteps-outline"
          title={title ?? t("common.notFound.title")}
          message={message ?? t("common.notFound.message")}
          action={action ?? { label: t("common.notFound.action"), onPress: () => router.dismissTo("/") }}
        />
      </ScrollContent>
    </ScreenFrame>
  );
}
