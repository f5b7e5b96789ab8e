import type { ComponentRef, Ref } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { RAISED_SHADOW, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { fontFamilies } from "@/constants/text-variants";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { LABEL_COLORS, layOutLabel, type PositionedLine } from "@/utils/labels/label-layout";
import type { LabelText } from "@/utils/labels/label-text";
import type { Paper } from "@/utils/labels/papers";

/** The padding of the tinted panel around a drawing. */
export const LABEL_PANEL_PADDING = spacingScale.lg;
const MAX_DRAWING_WIDTH = 440;

interface LabelDrawingProps {
  /** Receives the label without its rounded corners and shadow, for an image capture. */
  ref?: Ref<ComponentRef<typeof View>>;
  label: LabelText;
  paper: Paper;
}

/** Draws the printed layout at the width of the screen. */
export function LabelDrawing({ ref, label, paper }: LabelDrawingProps) {
  const width = Math.min(MAX_DRAWING_WIDTH, useWindowDimensions().width - 2 * (SCREEN_MARGIN + LABEL_PANEL_PADDING));
  const scale = width / paper.label.width;
  const { qrCode, lines } = layOutLabel(label, paper);
  const qrWidth = qrCode.width * scale;
  const description = joinWithCommas(label.name, label.morphs, label.facts, label.parents, t("labels.content.qrCode"));

  return (
    <View accessible role="img" aria-label={description} style={styles.frame}>
      <View ref={ref} collapsable={false} style={[styles.label, { width, height: paper.label.height * scale }]}>
        <View style={[styles.qrCode, { left: qrCode.x * scale, top: qrCode.y * scale }]}>
          <Svg width={qrWidth} height={qrWidth} viewBox={`0 0 ${qrCode.moduleCount} ${qrCode.moduleCount}`}>
            <Path d={qrCode.pathData} fill={LABEL_COLORS.ink} />
          </Svg>
        </View>
        {lines.map((line, index) => (
          <LineDrawing key={index} line={line} scale={scale} />
        ))}
      </View>
    </View>
  );
}

/** `scale` is in screen points for each millimeter. */
function LineDrawing({ line, scale }: { line: PositionedLine; scale: number }) {
  const lineStyle = {
    left: line.x * scale,
    top: line.y * scale,
    width: line.width * scale,
    lineHeight: line.height * scale,
    fontSize: line.fontSize * scale,
    fontFamily: fontFamilies[line.font],
  };
  return (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.line, lineStyle]}>
      {line.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", overflow: "hidden", borderRadius: spacingScale.sm, boxShadow: RAISED_SHADOW },
  label: { backgroundColor: LABEL_COLORS.paper },
  qrCode: { position: "absolute" },
  line: { position: "absolute", color: LABEL_COLORS.ink },
});
