import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import type { ChatThread, UserSummary } from "@/api/schema";
import { PeerAvatar } from "@/components/chat/peer-avatar";
import { ReportSheet } from "@/components/moderation/report-sheet";
import { ActionSheet } from "@/components/ui/action-sheet";
import { AppText } from "@/components/ui/app-text";
import { IconButton } from "@/components/ui/icon-button";
import { BackButton } from "@/components/ui/screen";
import { VStack } from "@/components/ui/stack";
import { Touchable } from "@/components/ui/touchable";
import { MIN_TOUCH_SIZE, spacingScale } from "@/constants/layout";
import { useBlockAction } from "@/hooks/blocks/use-block-action";
import { useModerationActions } from "@/hooks/moderation/use-moderation-actions";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { getPeerName } from "@/utils/chat/chat-text";
import { joinWithCommas } from "@/utils/join-text";

export function ThreadHeader({ thread: { peer, peerCity } }: { thread: ChatThread }) {
  const identity = (
    <>
      <PeerAvatar peer={peer} size={40} />
      <VStack isFlexible>
        <AppText role="heading" variant="emphasis" numberOfLines={1}>
          {getPeerName(peer)}
        </AppText>
        {peerCity ? (
          <AppText variant="caption" color="mutedForeground" numberOfLines={1}>
            {peerCity}
          </AppText>
        ) : null}
      </VStack>
    </>
  );

  return (
    <>
      <BackButton />
      {peer?.breederSlug ? (
        <Touchable
          aria-label={joinWithCommas(peer.name, peerCity, t("chat.actions.breederPage"))}
          onPress={() => router.navigate(`/b/${peer.breederSlug}`)}
          style={styles.identity}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={styles.identity}>{identity}</View>
      )}
      {peer && <PeerMenu peer={peer} />}
    </>
  );
}

function PeerMenu({ peer }: { peer: UserSummary }) {
  const menu = useDisclosure();
  const blockAction = useBlockAction(peer);
  const { actions, reportSheet } = useModerationActions({ targetType: "user", targetId: peer.id, ownerId: peer.id });
  return (
    <View>
      <IconButton icon="ellipsis-horizontal" label={t("common.more")} onPress={menu.onOpen} />
      <ActionSheet
        {...menu}
        title={peer.name}
        actions={[
          peer.breederSlug !== null && {
            label: t("chat.actions.breederPage"),
            icon: "storefront-outline",
            onPress: () => router.navigate(`/b/${peer.breederSlug}`),
          },
          ...actions,
          blockAction,
        ]}
      />
      <ReportSheet {...reportSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacingScale.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacingScale.xs,
  },
});
