import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { useBlockMutation, useIsBlocked, type BlockTarget } from "@/hooks/blocks/use-blocks";
import { useServices } from "@/hooks/use-services";
import { t } from "@/i18n";

interface BlockAction {
  label: string;
  icon: "ban-outline";
  isDestructive: boolean;
  onPress: () => void;
}

/** Returns Block or Unblock for an ActionSheet, or false while signed out and for the user's own account. */
export function useBlockAction(user: BlockTarget): BlockAction | false {
  const account = useOptionalAccount();
  const { confirmAction } = useServices();
  const isBlocked = useIsBlocked(user.id);
  const { mutate } = useBlockMutation();

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("blocks.confirm.title", { name: user.name }),
      message: t("blocks.confirm.message"),
      confirmLabel: t("blocks.block"),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ user, isBlocked: true });
  }

  if (account === null || account.id === user.id) return false;
  return {
    label: t(isBlocked ? "blocks.unblockName" : "blocks.blockName", { name: user.name }),
    icon: "ban-outline",
    isDestructive: !isBlocked,
    onPress: isBlocked ? () => mutate({ user, isBlocked: false }) : () => void confirmBlock(),
  };
}
