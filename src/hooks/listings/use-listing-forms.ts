import { router } from "expo-router";

import { hasErrorCode } from "@/api/api-error";
import type { ListingDetail } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import { useWaitForRecordSync } from "@/hooks/breeding/use-record-sync";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { useRequestPushPermission } from "@/hooks/notifications/use-push-permission";
import { useApi } from "@/hooks/use-api";
import { t } from "@/i18n";
import { invalidateListings, storeListing } from "@/state/listings/listing-cache";
import { showToast } from "@/state/toast";
import { listingFormSchema, type ListingFormValues } from "@/utils/listings/listing-form-schema";
import { navigateBack } from "@/utils/navigation";
import { formatTypedDecimal } from "@/utils/typed-decimal";

/** The errors after which fresh data makes the screen show the limit or the existing listing. */
const STALE_DATA_ERROR_CODES = ["listing_limit_exceeded", "animal_already_listed"];

function refreshStaleData(error: Error): void {
  if (STALE_DATA_ERROR_CODES.some((code) => hasErrorCode(error, code))) invalidateListings();
}

export function useNewListingForm(animalId: string, defaultCurrency: string): EditorForm<ListingFormValues> {
  const api = useApi();
  const waitForRecordSync = useWaitForRecordSync();
  const requestPushPermission = useRequestPushPermission();

  return useEditorForm({
    draftName: `listing/new/${animalId}`,
    schema: listingFormSchema,
    defaultValues: { price: "", currency: defaultCurrency, description: "" },
    saveValues: async (values) => {
      await waitForRecordSync(animalId);
      return unwrapResponse(api.POST("/listings", { body: { animalId, ...values } }));
    },
    onSaved: (listing) => {
      storeListing(listing);
      showToast({ text: t("listings.form.published", { name: listing.name }) });
      void requestPushPermission();
    },
    navigateAfterSave: (listing) => router.replace(`/l/${listing.id}`),
    onError: refreshStaleData,
  });
}

export function useEditListingForm({ id, price, currency, description }: ListingDetail): EditorForm<ListingFormValues> {
  const api = useApi();

  return useEditorForm({
    draftName: `listing/${id}`,
    schema: listingFormSchema,
    defaultValues: { price: formatTypedDecimal(price), currency, description },
    saveValues: (body) => unwrapResponse(api.PATCH("/listings/{id}", { params: { path: { id } }, body })),
    onSaved: (listing) => {
      storeListing(listing);
      showToast({ text: t("listings.form.updated") });
    },
    navigateAfterSave: navigateBack,
    onError: refreshStaleData,
  });
}
