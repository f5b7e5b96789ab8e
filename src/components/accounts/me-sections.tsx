import { router, type Href } from "expo-router";
import type { ComponentProps } from "react";

import { ContentSection } from "@/components/ui/content-section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { useAccount } from "@/hooks/accounts/use-account";
import { useSignOut } from "@/hooks/accounts/use-sign-out";
import { useUnreadChatCount } from "@/hooks/chat/use-chat-queries";
import { t } from "@/i18n";

function LinkRow({ href, ...rowProps }: ComponentProps<typeof ListRow> & { href: Href }) {
  return <ListRow {...rowProps} onPress={() => router.navigate(href)} />;
}

export function ShopSection() {
  const { slug, usage } = useAccount();
  const listingCountText = t("accounts.me.activeListings", { count: usage.activeListingCount });
  return (
    <ContentSection title={t("accounts.me.shop")}>
      <RowGroup>
        <LinkRow icon="storefront-outline" title={t("accounts.me.magazine")} href={`/b/${slug}`} />
        <LinkRow icon="pricetags-outline" title={t("accounts.me.listings")} value={listingCountText} href="/listings" />
        <LinkRow icon="download-outline" title={t("accounts.me.importRecords")} href="/import" />
        <LinkRow icon="share-outline" title={t("accounts.me.exportRecords")} href="/export" />
      </RowGroup>
    </ContentSection>
  );
}

export function ActivitySection() {
  const unreadCount = useUnreadChatCount();
  const unreadText = unreadCount > 0 ? t("accounts.me.unreadChats", { count: unreadCount }) : undefined;
  return (
    <ContentSection title={t("accounts.me.activity")}>
      <RowGroup>
        <LinkRow icon="chatbubbles-outline" title={t("accounts.me.chats")} value={unreadText} href="/chats" />
        <LinkRow icon="heart-outline" title={t("accounts.me.savedListings")} href="/saved" />
        <LinkRow icon="bookmark-outline" title={t("accounts.me.savedSearches")} href="/saved-searches" />
      </RowGroup>
    </ContentSection>
  );
}

export function SettingsSection() {
  const tierName = t(`membership.tiers.${useAccount().tier}`);
  return (
    <ContentSection title={t("accounts.me.settings")}>
      <RowGroup>
        <LinkRow icon="ribbon-outline" title={t("membership.title")} value={tierName} href="/membership" />
        <LinkRow icon="notifications-outline" title={t("accounts.me.notifications")} href="/settings/notifications" />
        <LinkRow icon="contrast-outline" title={t("accounts.me.display")} href="/settings/display" />
        <LinkRow icon="ban-outline" title={t("accounts.me.blockedUsers")} href="/blocked-users" />
        <LinkRow icon="information-circle-outline" title={t("accounts.about.title")} href="/settings/about" />
      </RowGroup>
    </ContentSection>
  );
}

export function AccountSection() {
  const { email, hasPassword } = useAccount();
  const signOut = useSignOut();
  const passwordText = hasPassword ? undefined : t("accounts.me.noPassword");
  return (
    <ContentSection title={t("accounts.me.account")}>
      <RowGroup>
        <LinkRow icon="key-outline" title={t("accounts.password")} value={passwordText} href="/settings/password" />
        <ListRow
          icon="log-out-outline"
          title={t("accounts.signOut.action")}
          subtitle={email}
          trailing={null}
          onPress={signOut}
        />
        <LinkRow
          isDestructive
          icon="trash-outline"
          title={t("accounts.deletion.title")}
          href="/settings/delete-account"
        />
      </RowGroup>
    </ContentSection>
  );
}
