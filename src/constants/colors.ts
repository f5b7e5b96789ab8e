const lightColors = {
  background: "#F9F5EB",
  card: "#FFFDF7",
  muted: "#EFE9D9",
  /** A surface on top of `muted`, such as the selected segment. */
  raised: "#FFFDF7",
  outline: "#E4DDCA",
  foreground: "#22291F",
  mutedForeground: "#5B6252",
  brand: "#24513C",
  brandForeground: "#FBF8EF",
  brandTint: "#E0EADB",
  /** A large brand surface. It stays dark in both schemes, because the dark scheme's `brand` would glare. */
  banner: "#24513C",
  bannerForeground: "#FBF8EF",
  /** For stars and dots. Its contrast is too low for text. */
  accent: "#E07B2E",
  accentText: "#9C450B",
  accentTint: "#FBE6CF",
  destructive: "#A6382B",
  destructiveTint: "#F8E1DB",
  male: "#2A6485",
  female: "#A03E64",
  /** Text on a scrim. */
  photoForeground: "#FFFFFF",
  backdrop: "rgba(12, 16, 11, 0.55)",
};

export type ColorTokens = typeof lightColors;
export type ColorName = keyof ColorTokens;

const darkColors: ColorTokens = {
  background: "#10140F",
  card: "#1B211A",
  muted: "#262E24",
  raised: "#434F3F",
  outline: "#303A2D",
  foreground: "#F0EEDF",
  mutedForeground: "#ABB3A0",
  brand: "#A3D0A6",
  brandForeground: "#10241A",
  brandTint: "#223527",
  banner: "#24513C",
  bannerForeground: "#F0EEDF",
  accent: "#F09A55",
  accentText: "#F2A666",
  accentTint: "#3A2714",
  destructive: "#F0897A",
  destructiveTint: "#3B1F1A",
  male: "#86BEDD",
  female: "#EA9BB9",
  photoForeground: "#FFFFFF",
  backdrop: "rgba(0, 0, 0, 0.66)",
};

export const colorTokens = { light: lightColors, dark: darkColors };
export type ColorSchemeName = keyof typeof colorTokens;

/** A text color with the tint that it sits on. */
export const toneColors = {
  neutral: { text: "mutedForeground", tint: "muted" },
  brand: { text: "brand", tint: "brandTint" },
  accent: { text: "accentText", tint: "accentTint" },
  destructive: { text: "destructive", tint: "destructiveTint" },
} as const satisfies Record<string, { text: ColorName; tint: ColorName }>;

export type Tone = keyof typeof toneColors;
