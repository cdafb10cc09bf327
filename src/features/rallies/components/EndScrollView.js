import { useRef } from 'react';
import { ScrollView } from 'react-native';

/** A horizontal ScrollView that keeps its newest, last child in view. */
export function EndScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      {...scrollViewProps}
    />
  );
}
