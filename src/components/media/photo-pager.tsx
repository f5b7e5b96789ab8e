import type { ReactElement } from "react";
import { FlatList, useWindowDimensions } from "react-native";

import type { PhotoDraft } from "@/api/upload-photo";

interface PhotoPagerProps {
  photos: readonly PhotoDraft[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  /** Must return an element as wide as the window. */
  renderPhoto: (photo: PhotoDraft, index: number) => ReactElement;
}

export function PhotoPager({ photos, initialIndex, isScrollEnabled, onIndexChange, renderPhoto }: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      horizontal
      pagingEnabled
      data={photos}
      renderItem={({ item, index }) => renderPhoto(item, index)}
      getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      scrollEnabled={isScrollEnabled}
      showsHorizontalScrollIndicator={false}
      onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
    />
  );
}
