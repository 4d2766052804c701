import { Canvas } from '@shopify/react-native-skia';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  height: number;
  children(width: number): ReactNode;
}

/** A Skia canvas as wide as its parent. It is decorative: the parent gives the text reading. */
export function ChartCanvas({ height, children }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && <Canvas style={{ width, height }}>{children(width)}</Canvas>}
    </View>
  );
}
