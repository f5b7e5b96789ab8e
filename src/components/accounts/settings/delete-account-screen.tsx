import { getErrorText } from "@/api/error-text";
import { SettingsIntro } from "@/components/accounts/settings/settings-intro";
import { Button } from "@/components/ui/button";
import { ContentSection } from "@/components/ui/content-section";
import { FooterBar } from "@/components/ui/footer-bar";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { RowGroup } from "@/components/ui/row-group";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { useAccount } from "@/hooks/accounts/use-account";
import { useAccountDeletion } from "@/hooks/accounts/use-account-deletion";
import { t } from "@/i18n";

export function DeleteAccountScreen() {
  const { email, tier, isBreeder, usage } = useAccount();
  const { confirmDeletion, isDeleting, error } = useAccountDeletion();
  // A former breeder keeps their records.
  const hasShopData = isBreeder || usage.animalCount > 0;
  return (
    <StackScreen title={t("accounts.deletion.title")}>
      <ScrollContent>
        <SettingsIntro
          icon="trash-outline"
          tone="destructive"
          title={t("accounts.deletion.heading")}
          message={t("accounts.deletion.message", { email })}
        />
        {tier !== "free" && <Notice icon="card-outline" text={t("accounts.deletion.subscription")} />}
        <ContentSection title={t("accounts.deletion.removed")}>
          <RowGroup>
            <ListRow icon="person-outline" title={t("accounts.deletion.removedProfile")} />
            {hasShopData && <ListRow icon="egg-outline" title={t("accounts.deletion.removedShop")} />}
            {hasShopData && <ListRow icon="storefront-outline" title={t("accounts.deletion.removedMagazine")} />}
            <ListRow icon="chatbubbles-outline" title={t("accounts.deletion.removedActivity")} />
          </RowGroup>
        </ContentSection>
        <ContentSection title={t("accounts.deletion.kept")}>
          <RowGroup>
            <ListRow
              icon="star-outline"
              title={t("accounts.deletion.keptReviews")}
              subtitle={t("accounts.deletion.keptReviewsHint")}
            />
          </RowGroup>
        </ContentSection>
      </ScrollContent>
      <FooterBar>
        {error && <Notice tone="destructive" text={getErrorText(error)} />}
        <Button
          variant="destructive"
          label={t("accounts.deletion.submit")}
          isPending={isDeleting}
          onPress={confirmDeletion}
        />
      </FooterBar>
    </StackScreen>
  );
}
