import { ActivityIndicator, StyleSheet } from "react-native";

import type { ChatMessage, UserSummary } from "@/api/schema";
import { PeerAvatar } from "@/components/chat/peer-avatar";
import { AppText } from "@/components/ui/app-text";
import { Notice } from "@/components/ui/notice";
import { RetryNotice } from "@/components/ui/retry-notice";
import { VStack } from "@/components/ui/stack";
import { spacingScale } from "@/constants/layout";
import { useColorTokens } from "@/hooks/use-color-tokens";
import type { PagedQuery } from "@/hooks/use-paged-query";
import { t } from "@/i18n";

interface ThreadStartProps {
  peer: UserSummary | null;
  query: PagedQuery<ChatMessage>;
  isEmpty: boolean;
}

/** What is above the oldest loaded message: the state of the next page, or the introduction of the chat. */
export function ThreadStart({ peer, query, isEmpty }: ThreadStartProps) {
  const colors = useColorTokens();
  if (query.isFetchNextPageError && !query.isFetching)
    return <RetryNotice error={query.error} onRetry={query.fetchNextPage} />;
  if (query.hasNextPage)
    return <ActivityIndicator aria-label={t("common.loading")} color={colors.brand} style={styles.padded} />;
  if (!peer) return null;

  const isBreeder = peer.breederSlug !== null;
  return (
    <VStack>
      {isEmpty && (
        <VStack gap="sm" align="center" style={styles.padded}>
          <PeerAvatar peer={peer} size={80} />
          <AppText variant="sectionTitle" align="center">
            {peer.name}
          </AppText>
          <AppText color="mutedForeground" align="center">
            {t(isBreeder ? "chat.intro.breeder" : "chat.intro.keeper")}
          </AppText>
        </VStack>
      )}
      {isBreeder && (
        <Notice
          tone="brand"
          icon="shield-checkmark-outline"
          title={t("chat.intro.paymentTitle")}
          text={t("chat.intro.payment")}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacingScale.xl },
});
