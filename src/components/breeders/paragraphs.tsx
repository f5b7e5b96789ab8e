import { AppText } from "@/components/ui/app-text";
import { VStack } from "@/components/ui/stack";
import type { TextVariant } from "@/constants/text-variants";

/** Plain text in which a blank line starts a new paragraph. */
export function Paragraphs({ text, variant }: { text: string; variant?: TextVariant }) {
  return (
    <VStack gap="md">
      {text.split(/\n\s*\n/).map((paragraph, index) => (
        <AppText key={index} selectable variant={variant}>
          {paragraph}
        </AppText>
      ))}
    </VStack>
  );
}
