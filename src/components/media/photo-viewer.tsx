import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { PhotoDraft } from "@/api/upload-photo";
import { PhotoCounter } from "@/components/media/photo-counter";
import { PhotoPager } from "@/components/media/photo-pager";
import { ZoomablePhoto } from "@/components/media/zoomable-photo";
import { IconButton } from "@/components/ui/icon-button";
import { OverlayModal } from "@/components/ui/overlay-modal";
import { HStack } from "@/components/ui/stack";
import { SCREEN_MARGIN, spacingScale } from "@/constants/layout";
import { t } from "@/i18n";

interface PhotoViewerProps {
  photos: readonly PhotoDraft[];
  initialIndex: number;
  onClose: () => void;
}

/** Full-screen photos. It is open while it is mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <OverlayModal isOpen onClose={onClose} backgroundColor="black">
      <StatusBar style="light" />
      <PhotoPager
        photos={photos}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        onIndexChange={setVisibleIndex}
        renderPhoto={(photo, index) => (
          <ZoomablePhoto
            photo={photo}
            label={t("media.photoOfCount", { position: index + 1, total: photos.length })}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
            onClose={onClose}
          />
        )}
      />
      <HStack justify="space-between" style={[styles.header, { top: insets.top + spacingScale.md }]}>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        <PhotoCounter index={visibleIndex} total={photos.length} />
      </HStack>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  header: { position: "absolute", left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
