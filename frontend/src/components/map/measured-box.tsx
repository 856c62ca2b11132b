import { type ReactNode, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Size } from './camera';

/** Renders its child once it has a size, and keeps that size while a screen above hides it. */
export function MeasuredBox({
  children,
  ...viewProps
}: Omit<ViewProps, 'children' | 'onLayout'> & {
  children: (size: Size) => ReactNode;
}): ReactNode {
  const [size, setSize] = useState<Size>();
  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        if (width === 0 || height === 0) return;
        if (width === size?.width && height === size.height) return;
        setSize({ width, height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
