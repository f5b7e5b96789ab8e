import { router } from "expo-router";
import type { ReactNode } from "react";

import { FormScreen } from "@/components/forms/form-screen";
import { ListableAnimalsScreen } from "@/components/listings/listable-animals-screen";
import { ListedAnimalCard } from "@/components/listings/listed-animal-card";
import { ListingFields } from "@/components/listings/listing-fields";
import { TierLimitMessage } from "@/components/membership/tier-limit-message";
import { Button } from "@/components/ui/button";
import { EmptyMessage } from "@/components/ui/empty-message";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { useAccount } from "@/hooks/accounts/use-account";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useNewListingForm } from "@/hooks/listings/use-listing-forms";
import { useDefaultCurrency } from "@/hooks/listings/use-own-listings";
import { t } from "@/i18n";
import type { LocalAnimal } from "@/utils/breeding/record-types";
import { isActionAllowed } from "@/utils/membership/tier-limits";

/** Asks for an animal unless `animalId` names one. The draft of the form outlives each message that replaces it. */
export function NewListingScreen({ animalId = "" }: { animalId?: string }) {
  const { limits, usage } = useAccount();
  const animal = useBreedingRecords().animals.get(animalId);
  const defaultCurrency = useDefaultCurrency();
  const activeListing = animal?.activeListing;

  if (animal && activeListing) {
    return (
      <MessageScreen>
        <EmptyMessage
          icon="pricetag-outline"
          title={t("listings.form.listedTitle", { name: animal.name })}
          message={t("listings.form.listedMessage")}
          action={{ label: t("listings.form.viewListing"), onPress: () => router.replace(`/l/${activeListing.id}`) }}
        />
      </MessageScreen>
    );
  }
  if (!isActionAllowed({ reason: "listings" }, limits, usage)) {
    return (
      <MessageScreen>
        <TierLimitMessage reason="listings" />
        <Button
          variant="secondary"
          label={t("listings.form.manageListings")}
          onPress={() => router.dismissTo("/listings")}
        />
      </MessageScreen>
    );
  }
  if (!animal) return <ListableAnimalsScreen />;
  if (defaultCurrency) return <NewListingForm key={animal.id} animal={animal} defaultCurrency={defaultCurrency} />;
  return (
    <MessageScreen>
      <RowsSkeleton rowCount={3} />
    </MessageScreen>
  );
}

function MessageScreen({ children }: { children: ReactNode }) {
  return (
    <StackScreen isEditor title={t("listings.form.newTitle")}>
      <ScrollContent>{children}</ScrollContent>
    </StackScreen>
  );
}

function NewListingForm({ animal, defaultCurrency }: { animal: LocalAnimal; defaultCurrency: string }) {
  const editor = useNewListingForm(animal.id, defaultCurrency);
  return (
    <FormScreen title={t("listings.form.newTitle")} submitLabel={t("listings.form.publish")} editor={editor}>
      <ListedAnimalCard animal={animal} />
      {animal.photos.length === 0 && (
        <Notice
          icon="camera-outline"
          text={t("listings.form.noPhoto")}
          action={{ label: t("listings.form.addPhoto"), onPress: () => router.navigate(`/animals/${animal.id}/edit`) }}
        />
      )}
      <ListingFields control={editor.form.control} />
    </FormScreen>
  );
}
