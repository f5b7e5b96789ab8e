import { Redirect, router } from "expo-router";

import type { ListingDetail } from "@/api/schema";
import { FormScreen } from "@/components/forms/form-screen";
import { ListedAnimalCard } from "@/components/listings/listed-animal-card";
import { ListingFallbackScreen } from "@/components/listings/listing-fallback-screen";
import { ListingFields } from "@/components/listings/listing-fields";
import { OverLimitBanner } from "@/components/membership/over-limit-banner";
import { Button } from "@/components/ui/button";
import { useAccount } from "@/hooks/accounts/use-account";
import { useListingQuery } from "@/hooks/listings/use-listing";
import { useEditListingForm } from "@/hooks/listings/use-listing-forms";
import { t } from "@/i18n";

export function EditListingScreen({ listingId }: { listingId: string }) {
  const account = useAccount();
  const query = useListingQuery(listingId);
  if (!query.data) return <ListingFallbackScreen query={query} />;
  if (query.data.breederId !== account.id) return <Redirect href={`/l/${listingId}`} />;
  return <EditListingForm listing={query.data} />;
}

function EditListingForm({ listing }: { listing: ListingDetail }) {
  const editor = useEditListingForm(listing);
  return (
    <FormScreen title={t("listings.manage.edit")} submitLabel={t("common.save")} editor={editor}>
      <OverLimitBanner kind="listings" />
      <ListedAnimalCard animal={listing} />
      <ListingFields control={editor.form.control} />
      <Button
        variant="secondary"
        icon="images-outline"
        label={t("listings.form.editRecord")}
        onPress={() => router.navigate(`/animals/${listing.animalId}/edit`)}
      />
    </FormScreen>
  );
}
