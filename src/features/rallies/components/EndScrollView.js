import { useRef } from 'react';
import { ScrollView } from 'react-native';

/** A horizontal ScrollView that keeps its newest, last child in view. */
export function EndScrollView(scrollViewProps) {
  const scrollViewRef = useRef(null);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      {...scrollViewProps}
    />
  );
}
