import { Image } from "expo-image";
import type { ComponentRef, Ref } from "react";
import { StyleSheet, View } from "react-native";

import type { Magazine } from "@/api/schema";
import footMark from "@/assets/foot-mark.png";
import { CoverBackdrop } from "@/components/breeders/cover-backdrop";
import { AppText, type AppTextProps } from "@/components/ui/app-text";
import { QrCode } from "@/components/ui/qr-code";
import { HStack, VStack } from "@/components/ui/stack";
import { colorTokens } from "@/constants/colors";
import { radiusScale, spacingScale } from "@/constants/layout";
import { t } from "@/i18n";
import { formatLink } from "@/utils/breeders/shop-links";

const CARD_WIDTH = 288;
const QR_CODE_SIZE = 156;

interface QrCardProps {
  magazine: Magazine;
  /** The view to capture. It has square corners, so that the image prints to its edges. */
  ref: Ref<ComponentRef<typeof View>>;
}

/** A card for an expo table. It is a picture, so it ignores the color scheme and the system font size. */
export function QrCard({ magazine: { name, cover, shareUrl }, ref }: QrCardProps) {
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View style={styles.cover}>
          <CoverBackdrop cover={cover} />
        </View>
        <VStack gap="md" align="center" style={styles.body}>
          <View style={styles.codePanel}>
            <QrCode text={shareUrl} size={QR_CODE_SIZE} label={t("breeders.share.qrLabel", { name })} />
          </View>
          <VStack gap="xs" style={styles.text}>
            <CardText variant="overline">{t("breeders.share.scanPrompt")}</CardText>
            <CardText variant="sectionTitle">{name}</CardText>
            <CardText variant="caption">{formatLink(shareUrl)}</CardText>
          </VStack>
        </VStack>
        <HStack gap="xs" style={styles.wordmark}>
          <Image alt="" source={footMark} style={styles.mark} />
          <CardText variant="badge">{t("breeders.share.wordmark")}</CardText>
        </HStack>
      </View>
    </View>
  );
}

function CardText(props: AppTextProps) {
  return <AppText allowFontScaling={false} align="center" color="photoForeground" {...props} />;
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", overflow: "hidden", borderRadius: radiusScale.card },
  card: { width: CARD_WIDTH, backgroundColor: colorTokens.light.brand },
  cover: { height: 172 },
  body: { marginTop: -spacingScale.xxl, paddingHorizontal: spacingScale.lg, paddingBottom: spacingScale.xl },
  codePanel: { overflow: "hidden", borderRadius: radiusScale.thumbnail },
  text: { alignSelf: "stretch", paddingTop: spacingScale.xs },
  wordmark: {
    position: "absolute",
    top: spacingScale.md,
    left: spacingScale.md,
    paddingHorizontal: spacingScale.sm,
    paddingVertical: spacingScale.xs,
    borderRadius: radiusScale.full,
    backgroundColor: colorTokens.light.brand,
  },
  mark: { width: 14, height: 14 },
});
