import { useWindowDimensions } from "react-native";

import { LARGE_FONT_SCALE } from "@/constants/layout";

export function useColumnCount(): 1 | 2 {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? 1 : 2;
}
