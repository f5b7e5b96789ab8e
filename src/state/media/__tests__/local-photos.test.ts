import { createDraftStorage } from "@/state/form-drafts";
import { deleteUnreferencedPhotos } from "@/state/media/local-photos";

it("deletes only the photos that no draft refers to", () => {
  const files = { listFilePaths: () => ["photos/user-1/a.jpg", "photos/user-1/b.jpg"], deleteFile: jest.fn() };
  createDraftStorage("user-1", "post").writeDraft({ photos: [{ localPath: "photos/user-1/a.jpg" }] });

  deleteUnreferencedPhotos(files, "user-1");

  expect(files.deleteFile.mock.calls).toEqual([["photos/user-1/b.jpg"]]);
});
