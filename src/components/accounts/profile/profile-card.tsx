import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Avatar } from "@/components/media/avatar";
import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { FootprintTrail } from "@/components/ui/footprint-trail";
import { HStack, VStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useAccount } from "@/hooks/accounts/use-account";
import { createStylesHook } from "@/hooks/use-color-tokens";
import { t } from "@/i18n";
import { joinWithDots } from "@/utils/join-text";

const AVATAR_SIZE = 84;

export function ProfileCard() {
  const styles = useStyles();
  const { displayName, avatar, cover, isBreeder, isEditor, shopName, city, tier, createdAt } = useAccount();
  const details = joinWithDots(isBreeder && shopName, city);
  return (
    <Card style={styles.card}>
      <View style={styles.banner}>
        {isBreeder && cover ? (
          <PhotoImage isFullSize photo={cover} style={StyleSheet.absoluteFill} />
        ) : (
          <FootprintTrail color="bannerForeground" />
        )}
      </View>
      <VStack gap="sm" style={styles.body}>
        <HStack gap="md" align="flex-start" justify="space-between">
          <View style={styles.avatarRing}>
            <Avatar name={displayName} photo={avatar} size={AVATAR_SIZE} />
          </View>
          <Button
            isCompact
            variant="secondary"
            icon="create-outline"
            label={t("accounts.profile.title")}
            onPress={() => router.navigate("/settings/profile")}
            style={styles.editButton}
          />
        </HStack>
        <View>
          <AppText variant="headline" numberOfLines={2}>
            {displayName}
          </AppText>
          {details ? <AppText color="mutedForeground">{details}</AppText> : null}
        </View>
        <HStack gap="sm" style={styles.badges}>
          <Badge label={t(isBreeder ? "accounts.me.breeder" : "accounts.me.keeper")} />
          {isEditor && <Badge label={t("accounts.me.editor")} />}
          {tier !== "free" && <Badge tone="accent" icon="ribbon" label={t(`membership.tiers.${tier}`)} />}
          <Badge tone="neutral" label={t("accounts.me.since", { year: new Date(createdAt).getFullYear() })} />
        </HStack>
      </VStack>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: 0, overflow: "hidden" },
  banner: { height: 112, overflow: "hidden", backgroundColor: colors.banner },
  body: { padding: spacingScale.lg, paddingTop: 0 },
  avatarRing: {
    marginTop: -AVATAR_SIZE / 2,
    marginLeft: -spacingScale.xs,
    padding: spacingScale.xs,
    borderRadius: radiusScale.full,
    backgroundColor: colors.card,
  },
  editButton: { flexShrink: 1, marginTop: spacingScale.md, paddingHorizontal: spacingScale.lg },
  badges: { flexWrap: "wrap" },
}));
