import { useAccount } from "@/hooks/accounts/use-account";
import { useBreedingRecords } from "@/hooks/breeding/use-breeding-records";

interface AnimalLimit {
  /** Includes queued edits, which the account's usage lacks. */
  activeCount: number;
  /** No animal can be added, hatched or made active again. */
  isAtLimit: boolean;
  /** After a downgrade: records are read-only, except for what lowers the count. */
  isOverLimit: boolean;
}

export function useAnimalLimit(): AnimalLimit {
  const { limits, usage } = useAccount();
  const { animals } = useBreedingRecords();
  const maxAnimals = limits.maxAnimals ?? Infinity;
  const activeCount = [...animals.values()].filter((animal) => animal.status === "active").length;
  return {
    activeCount,
    isAtLimit: activeCount >= maxAnimals,
    // A rejected animal raises only `activeCount`, and a queued deletion lowers only `activeCount`.
    isOverLimit: Math.min(activeCount, usage.animalCount) > maxAnimals,
  };
}
