import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { colorTokens } from "@/constants/colors";
import { createQrPath } from "@/utils/qr-path";

interface QrCodeProps {
  text: string;
  /** The width and height, including the quiet zone. */
  size: number;
  label: string;
}

/** Dark on white in both color schemes, because many scanners cannot read an inverted code. */
export function QrCode({ text, size, label }: QrCodeProps) {
  const qrPath = createQrPath(text);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${qrPath.size} ${qrPath.size}`}>
        <Rect width={qrPath.size} height={qrPath.size} fill={colorTokens.light.photoForeground} />
        <Path d={qrPath.pathData} fill={colorTokens.light.foreground} />
      </Svg>
    </View>
  );
}
