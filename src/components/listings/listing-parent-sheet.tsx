import { StyleSheet } from "react-native";

import type { ListingAncestor, ListingParent } from "@/api/schema";
import { PhotoImage, Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { Sheet, type SheetState } from "@/components/ui/sheet";
import { radiusScale } from "@/constants/layout";
import { t } from "@/i18n";
import { formatAncestorCaption, formatAncestorName } from "@/utils/listings/ancestor-text";

export type ParentRoleName = "sire" | "dam";

interface ListingParentSheetProps extends SheetState {
  parentRole: ParentRoleName;
  parent: ListingParent;
}

export function ListingParentSheet({ parentRole, parent, isOpen, onClose }: ListingParentSheetProps) {
  const caption = formatAncestorCaption(parent);
  const badge = <Badge icon={parentRole === "sire" ? "male" : "female"} label={t(`listings.lineage.${parentRole}`)} />;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={formatAncestorName(parent)} accessory={badge}>
      {parent.photo && <PhotoImage isFullSize photo={parent.photo} style={styles.photo} />}
      {caption !== "" && <AppText variant="cardTitle">{caption}</AppText>}
      {parent.sire || parent.dam ? (
        <RowGroup>
          <GrandparentRow parentRole="sire" grandparent={parent.sire} />
          <GrandparentRow parentRole="dam" grandparent={parent.dam} />
        </RowGroup>
      ) : (
        <AppText color="mutedForeground">{t("listings.lineage.noGrandparents")}</AppText>
      )}
    </Sheet>
  );
}

function GrandparentRow({
  parentRole,
  grandparent,
}: {
  parentRole: ParentRoleName;
  grandparent: ListingAncestor | null;
}) {
  return (
    <ListRow
      leading={<Thumbnail photo={grandparent?.photo} size={64} />}
      title={formatAncestorName(grandparent)}
      subtitle={formatAncestorCaption(grandparent)}
      value={t(`listings.lineage.grandparent.${parentRole}`)}
    />
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.1, borderRadius: radiusScale.card },
});
