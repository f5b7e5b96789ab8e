import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_400Regular_Italic } from "@expo-google-fonts/figtree/400Regular_Italic";
import { Figtree_600SemiBold } from "@expo-google-fonts/figtree/600SemiBold";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { Solway_700Bold } from "@expo-google-fonts/solway/700Bold";
import { Solway_800ExtraBold } from "@expo-google-fonts/solway/800ExtraBold";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import type { TextStyle } from "react-native";

/** Text grows with the system font size up to this size, so that a long word in a title still fits a line. */
const MAX_SCALED_FONT_SIZE = 44;

// One family for each weight: Android falls back to the system font when `fontWeight` is set.
export const fontAssets = {
  Figtree_400Regular,
  Figtree_400Regular_Italic,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Solway_700Bold,
  Solway_800ExtraBold,
  SpaceMono_700Bold,
};

export const fontFamilies = {
  regular: "Figtree_400Regular",
  italic: "Figtree_400Regular_Italic",
  semibold: "Figtree_600SemiBold",
  bold: "Figtree_700Bold",
  serif: "Solway_700Bold",
  serifHeavy: "Solway_800ExtraBold",
  monospace: "SpaceMono_700Bold",
} as const satisfies Record<string, keyof typeof fontAssets>;

export const textVariants = {
  screenTitle: { fontFamily: fontFamilies.serifHeavy, fontSize: 34, lineHeight: 40 },
  headline: { fontFamily: fontFamilies.serifHeavy, fontSize: 27, lineHeight: 32 },
  sectionTitle: { fontFamily: fontFamilies.serif, fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: fontFamilies.serif, fontSize: 16, lineHeight: 21 },
  emphasis: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  control: { fontFamily: fontFamilies.semibold, fontSize: 14, lineHeight: 19 },
  input: { fontFamily: fontFamilies.regular, fontSize: 16 },
  paragraph: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  article: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 27 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 1.5,
    textTransform: "uppercase",
  },
  numeric: { fontFamily: fontFamilies.monospace, fontSize: 15, lineHeight: 20 },
  numericLarge: { fontFamily: fontFamilies.monospace, fontSize: 22, lineHeight: 30 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_SCALED_FONT_SIZE / textVariants[variant].fontSize;
}
