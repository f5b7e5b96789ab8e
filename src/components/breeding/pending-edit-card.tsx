import { router, type Href } from "expo-router";
import { StyleSheet } from "react-native";

import { translateErrorCode } from "@/api/error-text";
import { Thumbnail } from "@/components/media/photo-image";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { HStack, VStack } from "@/components/ui/stack";
import { useBreedingRecords, useConfirmedRecords } from "@/hooks/breeding/use-breeding-records";
import { useRejectedEdit } from "@/hooks/breeding/use-rejected-edit";
import { t } from "@/i18n";
import { describeMutation, findEditSubject, getEditedNotes } from "@/utils/breeding/edit-description";
import type { QueueEntry } from "@/utils/breeding/mutation-queue";
import { formatTimeAgo } from "@/utils/date-text";
import { joinWithDots } from "@/utils/join-text";
import { openMembership } from "@/utils/membership/open-membership";

interface PendingEditCardProps {
  entry: QueueEntry;
  /** The entry needs a record whose creation was rejected. */
  isBlocked: boolean;
}

export function PendingEditCard({ entry, isBlocked }: PendingEditCardProps) {
  const { mutation } = entry;
  const confirmedRecords = useConfirmedRecords();
  const currentSubject = findEditSubject(useBreedingRecords(), mutation);
  // A record that the queue deletes is only among the confirmed ones.
  const subject = currentSubject ?? findEditSubject(confirmedRecords, mutation);

  return (
    <Card>
      <VStack gap="md">
        <HStack gap="md">
          <Thumbnail photo={subject?.photo} />
          <VStack isFlexible gap="xs" align="flex-start">
            <AppText variant="cardTitle" numberOfLines={2}>
              {subject?.name ?? t("breeding.edits.deletedRecord")}
            </AppText>
            <AppText variant="caption" color="mutedForeground">
              {joinWithDots(describeMutation(mutation), formatTimeAgo(mutation.updatedAt))}
            </AppText>
            {isBlocked && <Badge tone="neutral" icon="pause" label={t("breeding.edits.blocked")} />}
          </VStack>
        </HStack>
        {entry.status === "rejected" && <RejectionPanel entry={entry} editorPath={currentSubject?.editorPath} />}
      </VStack>
    </Card>
  );
}

interface RejectionPanelProps {
  entry: Extract<QueueEntry, { status: "rejected" }>;
  /** Undefined if the record is gone. */
  editorPath: Href | undefined;
}

function RejectionPanel({ entry, editorPath }: RejectionPanelProps) {
  const { retryEdit, confirmDiscard } = useRejectedEdit(entry);
  const upgradeAction = { label: t("membership.upgrade"), onPress: () => openMembership("animals") };
  // Without its record, this card is the only place from which typed notes can be copied.
  const orphanedNotes = editorPath ? undefined : getEditedNotes(entry.mutation);

  return (
    <>
      <Notice
        tone="destructive"
        text={translateErrorCode(entry.errorCode)}
        action={entry.errorCode === "animal_limit_exceeded" ? upgradeAction : undefined}
      />
      {orphanedNotes ? <AppText selectable>{orphanedNotes}</AppText> : null}
      <HStack gap="sm" style={styles.buttons}>
        {editorPath && (
          <>
            <Button
              isCompact
              label={t("common.edit")}
              onPress={() => router.navigate(editorPath)}
              style={styles.button}
            />
            <Button isCompact variant="secondary" label={t("common.retry")} onPress={retryEdit} style={styles.button} />
          </>
        )}
        <Button
          isCompact
          variant="destructive"
          label={t("breeding.edits.discard")}
          onPress={confirmDiscard}
          style={styles.button}
        />
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: "wrap" },
  button: { flexGrow: 1 },
});
