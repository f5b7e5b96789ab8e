const SCHEME_PATTERN = /^https?:\/\//i;
const WEB_URL_PATTERN = /^https?:\/\/([^\s/?#@:.]+\.)+[^\s/?#@:.]{2,}(:\d+)?([/?#]\S*)?$/i;

const ICONS_BY_DOMAIN = {
  "discord.gg": "logo-discord",
  "facebook.com": "logo-facebook",
  "instagram.com": "logo-instagram",
  "tiktok.com": "logo-tiktok",
  "youtube.com": "logo-youtube",
} as const;

type LinkIcon = (typeof ICONS_BY_DOMAIN)[keyof typeof ICONS_BY_DOMAIN] | "globe-outline";

/** Adds the scheme that people omit when they type an address. An empty `text` stays empty. */
export function completeUrl(text: string): string {
  return text === "" || SCHEME_PATTERN.test(text) ? text : `https://${text}`;
}

export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

/** Returns `url` without its scheme, credentials, `www.` and query. */
export function formatLink(url: string): string {
  return url.replace(/^https?:\/\/([^/?#]*@)?(www\.)?/i, "").replace(/\/?([?#].*)?$/, "");
}

export function getLinkIcon(url: string): LinkIcon {
  const [host] = formatLink(url).toLowerCase().split("/");
  const match = Object.entries(ICONS_BY_DOMAIN).find(([domain]) => `.${host}`.endsWith(`.${domain}`));
  return match?.[1] ?? "globe-outline";
}
