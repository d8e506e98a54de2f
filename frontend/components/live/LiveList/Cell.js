import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/** A FlashList cell. A layout can be reported after the row has moved up, and FlashList would throw on its old index. */
export default function Cell({ onLayout, index, ...props }) {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = null);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
