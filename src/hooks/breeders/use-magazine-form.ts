import { z } from "zod";

import type { Account } from "@/api/schema";
import type { PhotoDraft } from "@/api/upload-photo";
import { MAX_ARTICLE_LENGTH, MAX_DESCRIPTION_LENGTH } from "@/constants/input-limits";
import { useAccount } from "@/hooks/accounts/use-account";
import { useUpdateProfile } from "@/hooks/accounts/use-update-profile";
import { useEditorForm, type EditorForm } from "@/hooks/forms/use-editor-form";
import { useResolvePhoto } from "@/hooks/media/use-photo-upload";
import { t } from "@/i18n";
import { showToast } from "@/state/toast";
import { completeUrl, isWebUrl } from "@/utils/breeders/shop-links";
import { navigateBack } from "@/utils/navigation";
import { createTextSchema } from "@/utils/text-schema";

export const MAX_LINK_COUNT = 5;
const MAX_LINK_LENGTH = 300;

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
  const updateProfile = useUpdateProfile();
  const resolvePhoto = useResolvePhoto();

  async function saveValues({ coverPhotos: [cover], links, ...fields }: MagazineValues): Promise<Account> {
    const coverUrl = cover ? (await resolvePhoto(cover)).url : null;
    return updateProfile({ ...fields, coverUrl, links: collectLinkUrls(links) });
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
    onSaved: () => showToast({ text: t("breeders.editor.saved") }),
    navigateAfterSave: navigateBack,
  });
}
