import { describeSearch, listActiveFilters } from "@/utils/search/active-filters";
import { formatAgeRange, formatListingCount, formatPriceRange } from "@/utils/search/filter-text";
import { applyCurrencyRule, areFiltersEqual, NO_FILTERS, type SearchFilters } from "@/utils/search/filters";

function buildFilters(overrides: Partial<SearchFilters>): SearchFilters {
  return { ...NO_FILTERS, ...overrides };
}

describe("applyCurrencyRule", () => {
  it("sets the fallback currency for a price sort", () => {
    expect(applyCurrencyRule(NO_FILTERS, "price_asc", "USD").currency).toBe("USD");
  });

  it("keeps the chosen currency of a price range", () => {
    expect(applyCurrencyRule(buildFilters({ maxPrice: "300", currency: "EUR" }), "newest", "USD").currency).toBe("EUR");
  });

  it("removes the currency when no price is compared", () => {
    expect(applyCurrencyRule(buildFilters({ currency: "EUR" }), "newest", "USD").currency).toBeNull();
  });
});

describe("areFiltersEqual", () => {
  it("ignores the order of morphs", () => {
    const first = buildFilters({ morph: ["Flame", "Axanthic"] });

    expect(areFiltersEqual(first, buildFilters({ morph: ["Axanthic", "Flame"] }))).toBe(true);
  });

  it("distinguishes a maximum age of 0 from no maximum", () => {
    expect(areFiltersEqual(buildFilters({ maxAgeMonths: 0 }), NO_FILTERS)).toBe(false);
  });
});

describe("filter texts", () => {
  it.each([
    [null, null, null],
    [12, 24, "12–24 months"],
    [12, null, "12+ months"],
    [null, 6, "0–6 months"],
    [1, 1, "1 month"],
    [null, 0, "Under 1 month"],
  ])("formats the age range %s to %s as %s", (minAgeMonths, maxAgeMonths, expectedText) => {
    expect(formatAgeRange(buildFilters({ minAgeMonths, maxAgeMonths }))).toBe(expectedText);
  });

  it.each([
    ["100", "1250.5", "$100–$1,250.50"],
    ["0", null, "From $0"],
    [null, "300", "Up to $300"],
    [null, null, null],
  ])("formats the price range %s to %s as %s", (minPrice, maxPrice, expectedText) => {
    expect(formatPriceRange(buildFilters({ minPrice, maxPrice, currency: "USD" }))).toBe(expectedText);
  });

  it('formats a capped count as "1,000+"', () => {
    expect(formatListingCount({ count: 1000, isCapped: true })).toBe("1,000+");
  });
});

describe("listActiveFilters", () => {
  it("gives each morph a chip that removes only that morph", () => {
    const [firstFilter] = listActiveFilters(buildFilters({ morph: ["Flame", "Axanthic"] }), "");

    expect(firstFilter).toMatchObject({ label: "Flame", removal: { morph: ["Axanthic"] } });
  });

  it('omits "Match all" for a single morph', () => {
    expect(listActiveFilters(buildFilters({ morph: ["Flame"], morphMatch: "all" }), "")).toHaveLength(1);
  });
});

describe("describeSearch", () => {
  it("names a search after its morphs", () => {
    const filters = buildFilters({ species: "crested_gecko", morph: ["Flame", "Axanthic"], sex: ["female"] });

    expect(describeSearch(filters, "Crested gecko")).toEqual({
      title: "Flame, Axanthic",
      details: ["Crested gecko", "Female"],
    });
  });

  it("names a search without morphs after its species", () => {
    const filters = buildFilters({ species: "crested_gecko" });

    expect(describeSearch(filters, "Crested gecko")).toEqual({ title: "Crested gecko", details: [] });
  });
});
