import { useState } from "react";

import { RecordsPlaceholder } from "@/components/breeding/records-placeholder";
import { AnimalSlot } from "@/components/inbreeding/animal-slot";
import { PairCheck } from "@/components/inbreeding/pair-check";
import { TierLimitMessage } from "@/components/membership/tier-limit-message";
import { EmptyMessage } from "@/components/ui/empty-message";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/scroll-content";
import { HStack } from "@/components/ui/stack";
import { useAccount } from "@/hooks/accounts/use-account";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";
import { t } from "@/i18n";
import type { AnimalPair } from "@/utils/inbreeding/kinship";

interface InbreedingScreenProps {
  initialFirstId?: string;
  initialSecondId?: string;
}

export function InbreedingScreen({ initialFirstId = "", initialSecondId = "" }: InbreedingScreenProps) {
  const { animals } = useBreedingRecords();
  const [firstId, setFirstId] = useState(initialFirstId);
  const [secondId, setSecondId] = useState(initialSecondId);
  const first = animals.get(firstId);
  const second = animals.get(secondId);

  return (
    <StackScreen title={t("inbreeding.title")}>
      <ScrollContent>
        <RecordsPlaceholder>
          <HStack gap="md" align="flex-start">
            <AnimalSlot
              prompt={t("inbreeding.choose.first")}
              animal={first}
              excludedId={secondId}
              onSelect={setFirstId}
            />
            <AnimalSlot
              prompt={t("inbreeding.choose.second")}
              animal={second}
              excludedId={firstId}
              onSelect={setSecondId}
            />
          </HStack>
          <CheckSection first={first} second={second} />
        </RecordsPlaceholder>
      </ScrollContent>
    </StackScreen>
  );
}

function CheckSection({ first, second }: Partial<AnimalPair>) {
  const { limits } = useAccount();
  if (!limits.hasInbreedingCheck) return <TierLimitMessage reason="inbreeding" />;
  if (first && second) return <PairCheck pair={{ first, second }} />;

  const name = (first ?? second)?.name;
  const text = name
    ? { title: t("inbreeding.intro.partnerTitle"), message: t("inbreeding.intro.partnerMessage", { name }) }
    : { title: t("inbreeding.intro.title"), message: t("inbreeding.intro.message") };
  return <EmptyMessage icon="git-network-outline" {...text} />;
}
