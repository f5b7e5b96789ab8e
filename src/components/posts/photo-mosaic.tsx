import { useRecyclingState } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import type { Photo } from "@/api/schema";
import { PhotoImage } from "@/components/media/photo-image";
import { PhotoViewer } from "@/components/media/photo-viewer";
import { Touchable } from "@/components/ui/touchable";
import { radiusScale } from "@/constants/layout";
import { t } from "@/i18n";
import { calculateMosaicLayout, GRID_SIZE } from "@/utils/posts/photo-mosaic";

const TILE_GAP = 4;

function convertToPercentage(cellCount: number): `${number}%` {
  return `${(cellCount / GRID_SIZE) * 100}%`;
}

export function PhotoMosaic({ photos }: { photos: Photo[] }) {
  const [viewerIndex, setViewerIndex] = useRecyclingState<number | null>(null, [photos[0]?.url]);
  const { aspectRatio, tiles } = calculateMosaicLayout(photos);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <View style={styles.grid}>
        {tiles.map((tile, index) => (
          <Touchable
            key={index}
            aria-label={t("media.photoOfCount", { position: index + 1, total: photos.length })}
            onPress={() => setViewerIndex(index)}
            style={[
              styles.tile,
              { left: convertToPercentage(tile.left), top: convertToPercentage(tile.top) },
              { width: convertToPercentage(tile.width), height: convertToPercentage(tile.height) },
            ]}
          >
            <PhotoImage photo={photos[index]} isFullSize={tile.width > GRID_SIZE / 2} style={styles.photo} />
          </Touchable>
        ))}
      </View>
      {viewerIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", borderRadius: radiusScale.thumbnail },
  // The frame clips the padding of the outer tiles.
  grid: { position: "absolute", inset: -TILE_GAP / 2 },
  tile: { position: "absolute", padding: TILE_GAP / 2 },
  photo: { flex: 1 },
});
