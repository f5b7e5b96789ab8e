import { Thumbnail } from "@/components/media/photo-image";
import { HStack } from "@/components/ui/stack";
import type { LinkedPairing } from "@/utils/season/season-index";

export function PairThumbnails({ pairing }: { pairing: LinkedPairing | undefined }) {
  return (
    <HStack gap="xs">
      <Thumbnail photo={pairing?.male?.photos[0]} size={46} />
      <Thumbnail photo={pairing?.female?.photos[0]} size={46} />
    </HStack>
  );
}
