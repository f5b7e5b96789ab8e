import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { PhotoDraft } from "@/api/upload-photo";
import { PhotoCounter } from "@/components/media/photo-counter";
import { PhotoImage } from "@/components/media/photo-image";
import { PhotoPager } from "@/components/media/photo-pager";
import { PhotoViewer } from "@/components/media/photo-viewer";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale, SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { t } from "@/i18n";

const MAX_HEIGHT_FRACTION = 0.46;

/** The hero of a HeroScreen with `isOverlapping`. A tap opens the full-screen viewer. */
export function PhotoCarousel({ photos }: { photos: readonly PhotoDraft[] }) {
  const { width, height } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const size = { width, height: Math.min(width, height * MAX_HEIGHT_FRACTION) };

  if (photos.length === 0) return <PhotoImage photo={null} style={size} />;
  return (
    <View style={size}>
      <PhotoPager
        photos={photos}
        onIndexChange={setVisibleIndex}
        renderPhoto={(photo, index) => (
          <Touchable
            aria-label={t("media.photoOfCount", { position: index + 1, total: photos.length })}
            onPress={() => setViewerIndex(index)}
          >
            <PhotoImage isFullSize photo={photo} style={size} />
          </Touchable>
        )}
      />
      <View style={styles.counter}>
        <PhotoCounter index={visibleIndex} total={photos.length} />
      </View>
      {viewerIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: "absolute", right: SCREEN_MARGIN, bottom: radiusScale.sheet + spacingScale.md },
});
