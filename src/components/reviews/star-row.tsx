import { Icon } from "@/components/ui/icon";
import { HStack } from "@/components/ui/stack";
import { getStarIcon, STAR_VALUES } from "@/utils/reviews/star-rating";

/** Decorative: the element around it has the label. */
export function StarRow({ rating, size = 14 }: { rating: number; size?: number }) {
  return (
    <HStack aria-hidden>
      {STAR_VALUES.map((position) => (
        <Icon key={position} name={getStarIcon(rating, position)} size={size} color="accent" />
      ))}
    </HStack>
  );
}
