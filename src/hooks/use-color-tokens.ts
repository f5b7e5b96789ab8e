import { createContext, use } from "react";
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";

import { colorTokens, type ColorSchemeName, type ColorTokens } from "@/constants/colors";

export const ColorSchemeContext = createContext<ColorSchemeName>("light");

export function useColorSchemeName(): ColorSchemeName {
  return use(ColorSchemeContext);
}

export function useColorTokens(): ColorTokens {
  return colorTokens[useColorSchemeName()];
}

/** Creates a style sheet for each color scheme, and returns the hook that selects the current one. */
export function createStylesHook<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  defineStyles: (colors: ColorTokens) => Styles,
): () => Readonly<Styles> {
  const stylesByScheme = {
    light: StyleSheet.create(defineStyles(colorTokens.light)),
    dark: StyleSheet.create(defineStyles(colorTokens.dark)),
  };
  return () => stylesByScheme[useColorSchemeName()];
}
