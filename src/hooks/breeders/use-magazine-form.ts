import { useQueryClient } from "@tanstack/react-query";
import { z } from "zod";

import { queryKeyRoots } from "@/api/query-keys";
import type { Account, AccountUpdate } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import type { PhotoDraft } from "@/api/upload-photo";
import { MAX_ARTICLE_LENGTH, MAX_DESCRIPTION_LENGTH } from "@/constants/input-limits";
import { useAccount } from "@/hooks/accounts/use-account";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { useResolvePhoto } from "@/hooks/media/use-photo-upload";
import { useApi } from "@/hooks/use-api";
import { t } from "@/i18n";
import { updateAccount } from "@/state/auth-store";
import { showToast } from "@/state/toast";
import { completeUrl, isWebUrl } from "@/utils/breeders/shop-links";
import { navigateBack } from "@/utils/navigation";

export const MAX_LINK_COUNT = 5;
const MAX_LINK_LENGTH = 300;

function createTextSchema(max: number): z.ZodString {
  return z.string().trim().max(max, t("common.validation.tooLong", { max }));
}

const linkSchema = createTextSchema(MAX_LINK_LENGTH)
  .transform(completeUrl)
  .refine((url) => url === "" || isWebUrl(url), t("breeders.editor.invalidLink"));

const magazineSchema = z.object({
  coverPhotos: z.array(z.custom<PhotoDraft>()),
  story: createTextSchema(MAX_ARTICLE_LENGTH),
  offersPickup: z.boolean(),
  offersShipping: z.boolean(),
  policy: createTextSchema(MAX_DESCRIPTION_LENGTH),
  links: z.array(z.object({ url: linkSchema })),
});

export type MagazineValues = z.input<typeof magazineSchema>;

/** Returns the valid links of the form as URLs, without repeats. */
export function collectLinkUrls(links: MagazineValues["links"]): string[] {
  return [...new Set(links.map(({ url }) => completeUrl(url.trim())).filter(isWebUrl))];
}

export function useMagazineForm(): EditorForm<MagazineValues> {
  const account = useAccount();
  const api = useApi();
  const queryClient = useQueryClient();
  const resolvePhoto = useResolvePhoto();

  async function saveValues({ coverPhotos: [cover], links, ...fields }: MagazineValues): Promise<Account> {
    const coverUrl = cover ? (await resolvePhoto(cover)).url : null;
    const body: AccountUpdate = { ...fields, coverUrl, links: collectLinkUrls(links) };
    return unwrapResponse(api.PATCH("/me", { body }));
  }

  return useEditorForm({
    draftName: "magazine",
    schema: magazineSchema,
    defaultValues: {
      coverPhotos: account.cover ? [account.cover] : [],
      story: account.story ?? "",
      offersPickup: account.offersPickup,
      offersShipping: account.offersShipping,
      policy: account.policy ?? "",
      links: account.links.map((url) => ({ url })),
    },
    saveValues,
    onSaved: (savedAccount) => {
      updateAccount(savedAccount);
      void queryClient.invalidateQueries({ queryKey: queryKeyRoots.breeders });
      showToast({ text: t("breeders.editor.saved") });
      navigateBack();
    },
  });
}
