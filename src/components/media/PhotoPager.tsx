import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PhotoCounter } from './PhotoCounter';

interface PhotoPagerProps {
  urls: string[];
  initialIndex?: number;
  renderPhoto: (url: string, index: number) => ReactNode;
}

/** Fills its parent with one photo a page, and loads only the neighbours of the visible page. */
export function PhotoPager({ urls, initialIndex = 0, renderPhoto }: PhotoPagerProps) {
  const windowWidth = useWindowDimensions().width;
  const [{ width, height }, setPageSize] = useState({ width: windowWidth, height: 0 });
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const pageNumber = Math.min(Math.max(pageIndex + 1, 1), urls.length);
  return (
    // A screen that another one covers can report a width of 0.
    <View
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setPageSize(layout)}
    >
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={urls}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        windowSize={3}
        getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item, index }) => (
          <View style={{ width, height }}>{renderPhoto(item, index)}</View>
        )}
      />
      {urls.length > 1 && <PhotoCounter text={`${pageNumber} / ${urls.length}`} />}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
