import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PlaceSlide } from './PlaceSlide';

const idOf = (place) => place.id;

/** Only the page in view plays its clip, and only while this tab is in front. */
export function PlacePager({ places, position }) {
  const focused = useIsFocused();
  const [height, setHeight] = useState(0);
  const [current, setCurrent] = useState(0);
  // A screen under another measures nothing.
  const measure = ({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height);

  return (
    <View onLayout={measure} style={StyleSheet.absoluteFill}>
      {height > 0 && (
        <FlatList
          pagingEnabled
          testID="place-pager"
          data={places}
          keyExtractor={idOf}
          getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
          renderItem={({ item, index }) => (
            <PlaceSlide
              place={item}
              position={position}
              height={height}
              leadsOn={index === 0 && places.length > 1}
              playing={focused && index === current}
            />
          )}
          onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.y / height))}
          scrollEventThrottle={50}
          initialNumToRender={2}
          maxToRenderPerBatch={2}
          windowSize={5}
          showsVerticalScrollIndicator={false}
        />
      )}
    </View>
  );
}
