import { useState } from "react";
import { StyleSheet } from "react-native";

import { Paragraphs } from "@/components/breeders/paragraphs";
import { AppText } from "@/components/ui/app-text";
import { ContentSection } from "@/components/ui/content-section";
import { Touchable } from "@/components/ui/touchable";
import { fontFamilies } from "@/constants/text-variants";
import { t } from "@/i18n";
import { createStoryExcerpt } from "@/utils/breeders/story-excerpt";

export function StorySection({ story }: { story: string | null }) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (!story) return null;

  const excerpt = isExpanded ? null : createStoryExcerpt(story);
  return (
    <ContentSection title={t("breeders.story.title")}>
      {excerpt === null ? (
        <Paragraphs variant="article" text={story} />
      ) : (
        <Touchable onPress={() => setIsExpanded(true)}>
          <AppText variant="article">
            {excerpt}{" "}
            <AppText variant="article" color="brand" style={styles.readMore}>
              {t("breeders.story.readMore")}
            </AppText>
          </AppText>
        </Touchable>
      )}
    </ContentSection>
  );
}

const styles = StyleSheet.create({
  readMore: { fontFamily: fontFamilies.bold },
});
