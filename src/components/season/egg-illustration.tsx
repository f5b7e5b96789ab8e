import { useId } from "react";
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from "react-native-svg";

import type { EggStatus } from "@/api/schema";

const VIEW_WIDTH = 44;
const VIEW_HEIGHT = 58;

const WHOLE_SHELL_PATH = "M22 2C33 2 42 20 42 33.5 42 46 33 54 22 54S2 46 2 33.5C2 20 11 2 22 2Z";
const DENTED_SHELL_PATH = "M22 5C29 5 34 12 36 19 33 24 35 29 41 34 41 46 33 54 22 54S3 46 3 34C3 21 12 5 22 5Z";
const LOWER_SHELL_PATH = "M2 34l5-4 5 6 5.5-4 5 5.5 6-5.5 5 4 4.5-6 4 4c0 12-9 20-20 20S2 46 2 34Z";
const SHELL_CAP_PATH = "M13 12C15 5 19 1.5 23.5 1.5S31.5 6 33 13l-3.5-2-3.5 3.5-3.5-3.5-4 3-2.5-3.5Z";

/** The highlight, body and rim of a shell. They are the egg's own colors, so both color schemes share them. */
const shellColors: Record<EggStatus, readonly [string, string, string]> = {
  incubating: ["#FFFFFF", "#F6EEDB", "#D5C49B"],
  hatched: ["#FFFFFF", "#F6EEDB", "#D5C49B"],
  infertile: ["#FFF6D2", "#F0D88F", "#CBA650"],
  failed: ["#E9E5DB", "#C6BFAF", "#908874"],
};
const hatchlingColors = { skin: "#E58A3C", throat: "#F8D9A4", iris: "#F7E7B4", line: "#4A2A12" };

export function EggIllustration({ status = "incubating", width }: { status?: EggStatus; width: number }) {
  const gradientId = useId();
  const shellFill = `url(#${gradientId})`;
  const [highlightColor, bodyColor, rimColor] = shellColors[status];

  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={16} cy={18} r={40}>
          <Stop offset={0.08} stopColor={highlightColor} />
          <Stop offset={0.55} stopColor={bodyColor} />
          <Stop offset={1} stopColor={rimColor} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={22.5} cy={53} rx={16} ry={4} opacity={0.07} />
      <Ellipse cx={22.5} cy={53} rx={12} ry={2.6} opacity={0.12} />
      {status === "incubating" && <SpeckledShell fill={shellFill} rimColor={rimColor} />}
      {status === "infertile" && (
        <G transform="translate(3.3 8.1) scale(0.85)">
          <SpeckledShell fill={shellFill} rimColor={rimColor} />
        </G>
      )}
      {status === "failed" && <DentedShell fill={shellFill} rimColor={rimColor} />}
      {status === "hatched" && <OpenShell fill={shellFill} rimColor={rimColor} />}
    </Svg>
  );
}

interface ShellProps {
  fill: string;
  rimColor: string;
}

function SpeckledShell({ fill, rimColor }: ShellProps) {
  return (
    <G stroke={rimColor} strokeOpacity={0.55} strokeLinecap="round">
      <Path d={WHOLE_SHELL_PATH} fill={fill} strokeWidth={0.6} />
      <Path d="M30 16h.1M34 23h.1M31 25h.1M36 33h.1M32 42h.1M9 38h.1M13 45h.1M25 48h.1" strokeWidth={1.1} />
    </G>
  );
}

function DentedShell({ fill, rimColor }: ShellProps) {
  return (
    <G stroke={rimColor} strokeWidth={0.8} strokeLinecap="round" strokeLinejoin="round">
      <Path d={DENTED_SHELL_PATH} fill={fill} strokeOpacity={0.4} />
      <Path d="M35.5 19l-6-1-2 4-5-3M29.5 18l-2-5M40 37l-6 2-1 5" fill="none" />
    </G>
  );
}

function OpenShell({ fill, rimColor }: ShellProps) {
  return (
    <>
      <Path d="M2 34l2-8 5 3h26l5-3 2 8-6 6H8Z" fill={rimColor} />
      <Path d="M22 10c8 0 13 4 13 10s-5 9-5 20H14c0-11-5-14-5-20s5-10 13-10Z" fill={hatchlingColors.skin} />
      <Path d="M13 25q9 7 18 0-3 6-3 15H16q0-9-3-15Z" fill={hatchlingColors.throat} />
      <Path
        d="M13 25q9 7 18 0M20 23.5h.1M24 23.5h.1"
        fill="none"
        stroke={hatchlingColors.line}
        strokeWidth={0.9}
        strokeLinecap="round"
      />
      {[12, 32].map((centerX) => (
        <G key={centerX}>
          <Circle cx={centerX} cy={18.5} r={4.2} fill={hatchlingColors.iris} stroke={hatchlingColors.skin} />
          <Ellipse cx={centerX} cy={18.5} rx={1.5} ry={3} fill={hatchlingColors.line} />
        </G>
      ))}
      <G fill={fill} stroke={rimColor} strokeWidth={0.6} strokeLinejoin="round">
        <Path d={LOWER_SHELL_PATH} />
        <Path d={SHELL_CAP_PATH} />
      </G>
    </>
  );
}
