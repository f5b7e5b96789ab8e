import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/app-text";
import type { ButtonAction } from "@/components/ui/button";
import { Icon, type IconName } from "@/components/ui/icon";
import { TextButton } from "@/components/ui/text-button";
import { toneColors, type Tone } from "@/constants/colors";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useColorTokens } from "@/hooks/use-color-tokens";

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({ text, title, tone = "accent", icon = "alert-circle-outline", action }: NoticeProps) {
  const colors = useColorTokens();
  const { text: color, tint } = toneColors[tone];
  const isError = tone === "destructive";
  useAnnouncement(isError ? text : undefined);
  return (
    <View role={isError ? "alert" : "status"} style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={18} color={color} />
      <View style={styles.body}>
        {title ? (
          <AppText variant="control" color={color}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={color} style={styles.text}>
          {text}
        </AppText>
      </View>
      {action && <TextButton {...action} color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.md,
    borderRadius: radiusScale.input,
  },
  body: { flex: 1, paddingVertical: spacingScale.md },
  text: { fontSize: 14, lineHeight: 19 },
});
