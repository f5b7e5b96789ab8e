import { completeUrl, formatLink, getLinkIcon, isWebUrl } from "@/utils/breeders/shop-links";

it.each(["instagram.com/fern", "http://fern.example", "HTTPS://fern.example:8080/a?b#c", "게코.한국"])(
  "accepts the typed address %s",
  (text) => {
    expect(isWebUrl(completeUrl(text))).toBe(true);
  },
);

it.each(["javascript:alert(1)", "mailto:nora@fern.example", "ftp://fern.example", "@fern.geckos", "my shop", "fern"])(
  "rejects the typed address %s",
  (text) => {
    expect(isWebUrl(completeUrl(text))).toBe(false);
  },
);

it.each([
  ["https://www.instagram.com/fern/?igsh=1", "instagram.com/fern"],
  ["https://youtube.com/@fern", "youtube.com/@fern"],
  ["https://instagram.com@other.example/", "other.example"],
])("shows %s as %s", (url, expectedText) => {
  expect(formatLink(url)).toBe(expectedText);
});

it.each([
  ["https://m.facebook.com/fern", "logo-facebook"],
  ["https://notfacebook.com", "globe-outline"],
])("gives %s the icon %s", (url, expectedIcon) => {
  expect(getLinkIcon(url)).toBe(expectedIcon);
});
