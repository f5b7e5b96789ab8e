import { assignColumnField } from "@/utils/spreadsheets/import-columns";

describe("assignColumnField", () => {
  it("takes a single-column field from its previous column", () => {
    expect(assignColumnField(["name", "sex", "ignored"], 2, "name")).toEqual(["ignored", "sex", "name"]);
  });

  it("lets several columns be notes", () => {
    expect(assignColumnField(["name", "notes", "ignored"], 2, "notes")).toEqual(["name", "notes", "notes"]);
  });
});
