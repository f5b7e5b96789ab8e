import type { ApiClient } from "@/api/client";
import type { Photo } from "@/api/schema";
import { unwrapResponse } from "@/api/unwrap-response";
import type { PhotoDraft } from "@/api/upload-photo";
import type { DatedMutation } from "@/utils/breeding/record-types";

type ResolvePhoto = (photo: PhotoDraft) => Promise<Photo>;

/** Uploads the local `photos` of `values`, and returns `values` with `photoUrls` in their place. */
async function resolvePhotoUrls<Values extends { photos?: PhotoDraft[] }>(
  { photos, ...fields }: Values,
  resolvePhoto: ResolvePhoto,
): Promise<Omit<Values, "photos"> & { photoUrls?: string[] }> {
  const uploadedPhotos = photos && (await Promise.all(photos.map(resolvePhoto)));
  return { ...fields, photoUrls: uploadedPhotos?.map((photo) => photo.url) };
}

export async function sendRecordMutation(
  api: ApiClient,
  mutation: DatedMutation,
  resolvePhoto: ResolvePhoto,
): Promise<unknown> {
  const params = { path: { id: mutation.recordId } };
  const buildRequest = <Values>(values: Values) => ({ params, body: { ...values, updatedAt: mutation.updatedAt } });

  switch (mutation.type) {
    case "animal.create": {
      const values = await resolvePhotoUrls(mutation.values, resolvePhoto);
      return unwrapResponse(api.PUT("/animals/{id}", buildRequest(values)));
    }
    case "animal.update": {
      const values = await resolvePhotoUrls(mutation.values, resolvePhoto);
      return unwrapResponse(api.PATCH("/animals/{id}", buildRequest(values)));
    }
    case "animal.delete":
      return unwrapResponse(api.DELETE("/animals/{id}", { params }));
    case "pairing.create":
      return unwrapResponse(api.PUT("/pairings/{id}", buildRequest(mutation.values)));
    case "pairing.update":
      return unwrapResponse(api.PATCH("/pairings/{id}", buildRequest(mutation.values)));
    case "pairing.delete":
      return unwrapResponse(api.DELETE("/pairings/{id}", { params }));
    case "clutch.create":
      return unwrapResponse(api.PUT("/clutches/{id}", buildRequest(mutation.values)));
    case "clutch.update":
      return unwrapResponse(api.PATCH("/clutches/{id}", buildRequest(mutation.values)));
    case "clutch.delete":
      return unwrapResponse(api.DELETE("/clutches/{id}", { params }));
    case "egg.update":
      return unwrapResponse(api.PATCH("/eggs/{id}", buildRequest(mutation.values)));
  }
}
