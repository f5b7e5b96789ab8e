import type { UserSummary } from "@/api/schema";
import { MessageComposer } from "@/components/chat/message-composer";
import { FooterBar } from "@/components/ui/footer-bar";
import { Notice } from "@/components/ui/notice";
import { useBlockMutation, useIsBlocked } from "@/hooks/blocks/use-blocks";
import { t } from "@/i18n";
import type { MessageContent } from "@/utils/chat/thread-messages";

interface ThreadFooterProps {
  peer: UserSummary | null;
  onSend: (contents: MessageContent[]) => void;
}

/** The composer, or the reason why the user cannot write. */
export function ThreadFooter({ peer, onSend }: ThreadFooterProps) {
  return (
    <FooterBar>
      {peer ? (
        <ComposerOrBlockNotice peer={peer} onSend={onSend} />
      ) : (
        <Notice tone="neutral" icon="person-outline" text={t("chat.composer.formerMember")} />
      )}
    </FooterBar>
  );
}

function ComposerOrBlockNotice({ peer, onSend }: ThreadFooterProps & { peer: UserSummary }) {
  const isBlocked = useIsBlocked(peer.id);
  const { mutate } = useBlockMutation();
  if (!isBlocked) return <MessageComposer peerId={peer.id} onSend={onSend} />;
  return (
    <Notice
      tone="neutral"
      icon="ban-outline"
      text={t("chat.composer.blocked")}
      action={{ label: t("blocks.unblock"), onPress: () => mutate({ user: peer, isBlocked: false }) }}
    />
  );
}
