import { addHours } from "date-fns";

import { createApiClient } from "@/api/client";
import { resolvePhoto } from "@/state/media/photo-uploads";
import { queryClient } from "@/state/query-cache";
import { buildPhoto, createUploadHandler } from "@/test/factories/media";
import { createFakeApi } from "@/test/fake-api";
import { createFakeServices } from "@/test/fake-services";

/** Uploads a local photo, and returns the function that resolves it again. */
async function uploadLocalPhoto() {
  const services = createFakeServices(createFakeApi({ "POST /media": createUploadHandler() }).sendRequest);
  const api = createApiClient(services, "token");
  const resolveLocalPhoto = () => resolvePhoto(api, services.files, { localPath: "photos/1.jpg" });
  await resolveLocalPhoto();
  return resolveLocalPhoto;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  queryClient.clear();
  jest.useRealTimers();
});

it.each([
  [23, "upload-1"],
  [24, "upload-2"],
])("after %d hours, resolves a local photo to %s", async (hourCount, expectedKey) => {
  const resolveLocalPhoto = await uploadLocalPhoto();

  jest.setSystemTime(addHours(Date.now(), hourCount));

  expect(await resolveLocalPhoto()).toEqual(buildPhoto(expectedKey));
});

it("reuses an upload after all queries are invalidated", async () => {
  const resolveLocalPhoto = await uploadLocalPhoto();

  await queryClient.invalidateQueries();

  expect(await resolveLocalPhoto()).toEqual(buildPhoto("upload-1"));
});
