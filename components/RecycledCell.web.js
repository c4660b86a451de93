import { useLayoutEffect } from 'react';
import { View } from 'react-native';

/** A reused row keeps its old place in the page, so the browser is told where it now comes for the Tab key. */
export function RecycledCell({ ref, index, style, ...props }) {
  useLayoutEffect(() => {
    ref.current.parentElement.style.setProperty('reading-flow', 'source-order');
  }, [ref]);
  return <View ref={ref} style={[style, { readingOrder: String(index) }]} {...props} />;
}
