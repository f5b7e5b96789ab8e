import { readFileSync } from "node:fs";

import { expect, test } from "./support/fixtures";
import { getDemoImagePath, pickPhotos } from "./support/photos";
import { createBreeder, openAppAs } from "./support/users";

const jpegBytes = readFileSync(getDemoImagePath());

function buildFile(name: string, buffer: Buffer) {
  return { name, buffer, mimeType: "image/jpeg" };
}

test("each unusable file is named, and the draft and the usable photo stay", async ({ page, apiUrl }) => {
  await openAppAs(page, await createBreeder(apiUrl), "/animals/new");
  await page.getByRole("textbox", { name: "Name" }).fill("Juniper");

  await pickPhotos(page, [
    buildFile("text.jpg", Buffer.from("not an image")),
    buildFile("complete.jpg", jpegBytes),
    buildFile("truncated.jpg", jpegBytes.subarray(0, 30_000)),
    buildFile("large.jpg", Buffer.concat([jpegBytes], 11 * 1024 * 1024)),
  ]);

  await expect(page.getByRole("alert")).toHaveText(
    /text.jpg: .*damaged.*\struncated.jpg: .*damaged.*\slarge.jpg: .*10 MB/,
  );
  await expect(page.getByRole("button", { name: /^Photo \d/ })).toHaveCount(1);
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("Juniper");
});
