import { Redirect, router } from "expo-router";
import { useEffect, useEffectEvent, type ReactNode } from "react";

import { isTransientError } from "@/api/api-error";
import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { ListingScreen } from "@/components/listings/listing-screen";
import { EmptyMessage } from "@/components/ui/empty-message";
import { QueryError } from "@/components/ui/query-error";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { RowsSkeleton } from "@/components/ui/skeleton";
import { useOptionalAccount } from "@/hooks/accounts/use-account";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { useRecordsQuery } from "@/hooks/breeding/use-records-query";
import { usePublicLabelQuery } from "@/hooks/labels/use-public-label";
import { t } from "@/i18n";

interface ScannedLabelProps {
  /** The id of an animal or an egg. A hatchling has the id of its egg. */
  recordId: string;
}

export function ScannedLabelScreen({ recordId }: ScannedLabelProps) {
  const account = useOptionalAccount();
  return account ? <OwnRecordRedirect recordId={recordId} /> : <PublicLabelScreen recordId={recordId} />;
}

/** Looks in the records on this device, so that the owner's scan works offline. */
function OwnRecordRedirect({ recordId }: ScannedLabelProps) {
  const { animals, eggs } = useBreedingRecords();
  const { isLoaded, refreshRecords } = useRecordsQuery();
  const pullLatestRecords = useEffectEvent(refreshRecords);
  const egg = eggs.get(recordId);

  // Another device may have created the record and printed its label a moment ago.
  useEffect(() => void pullLatestRecords(), [recordId]);

  if (animals.has(recordId)) return <Redirect href={`/animals/${recordId}`} />;
  if (egg) return <Redirect href={`/clutches/${egg.clutchId}`} />;
  if (isLoaded) return <PublicLabelScreen recordId={recordId} />;
  return (
    <MessageScreen>
      <RecordsPlaceholder />
    </MessageScreen>
  );
}

function PublicLabelScreen({ recordId }: ScannedLabelProps) {
  const { data: label, error, isPending, refetch } = usePublicLabelQuery(recordId);

  function renderMessage(): ReactNode {
    if (isPending) return <RowsSkeleton />;
    if (isTransientError(error)) return <QueryError error={error} onRetry={refetch} />;
    return <PrivateRecordMessage />;
  }

  if (label?.listingId) return <ListingScreen listingId={label.listingId} />;
  return <MessageScreen>{renderMessage()}</MessageScreen>;
}

function PrivateRecordMessage() {
  const isSignedIn = useOptionalAccount() !== null;
  const browseAction = { label: t("common.notFound.action"), onPress: () => router.dismissTo("/") };
  const signInAction = { label: t("labels.scan.signIn"), onPress: () => router.navigate("/sign-in") };
  return (
    <EmptyMessage
      icon="lock-closed-outline"
      title={t("labels.scan.privateTitle")}
      message={t(isSignedIn ? "labels.scan.signedInMessage" : "labels.scan.signedOutMessage")}
      action={isSignedIn ? browseAction : signInAction}
    />
  );
}

function MessageScreen({ children }: { children: ReactNode }) {
  return (
    <StackScreen title={t("labels.scan.title")}>
      <ScrollContent>{children}</ScrollContent>
    </StackScreen>
  );
}
