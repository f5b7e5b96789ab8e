import { StyleSheet } from "react-native";

import type { ListingParent } from "@/api/schema";
import { ListingParentSheet, type ParentRoleName } from "@/components/listings/listing-parent-sheet";
import { PhotoImage } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { VStack } from "@/components/ui/stack";
import { radiusScale, spacingScale } from "@/constants/layout";
import { useDisclosure } from "@/hooks/use-disclosure";
import { t } from "@/i18n";
import { joinWithCommas } from "@/utils/join-text";
import { formatAncestorCaption, formatAncestorName } from "@/utils/listings/ancestor-text";

export function ListingParentTile({
  parentRole,
  parent,
}: {
  parentRole: ParentRoleName;
  parent: ListingParent | null;
}) {
  const sheet = useDisclosure();
  const label = t(`listings.lineage.${parentRole}`);
  const name = formatAncestorName(parent);
  const caption = formatAncestorCaption(parent);
  return (
    <>
      <Card
        accessibilityLabel={joinWithCommas(label, name, caption)}
        onPress={parent ? sheet.onOpen : undefined}
        style={styles.tile}
      >
        <PhotoImage photo={parent?.photo} style={styles.photo} />
        <VStack isFlexible>
          <AppText variant="overline" color="mutedForeground">
            {label}
          </AppText>
          <AppText variant="emphasis" color={parent ? "foreground" : "mutedForeground"} numberOfLines={caption ? 1 : 2}>
            {name}
          </AppText>
          {caption !== "" && (
            <AppText variant="caption" color="mutedForeground" numberOfLines={1}>
              {caption}
            </AppText>
          )}
        </VStack>
      </Card>
      {parent && <ListingParentSheet {...sheet} parentRole={parentRole} parent={parent} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: spacingScale.sm, padding: spacingScale.sm },
  photo: { width: "36%", maxWidth: 72, aspectRatio: 1, borderRadius: radiusScale.thumbnail },
});
