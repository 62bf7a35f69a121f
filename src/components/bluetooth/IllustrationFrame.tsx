import {type ReactElement, type ReactNode, useState} from 'react';
import {type LayoutChangeEvent, StyleSheet, View} from 'react-native';

import {getCircleStyle} from './circleStyle';

export const ILLUSTRATION_SIZE = 340;

interface IllustrationFrameProps {
  children: ReactNode;
}

/** Centres a decorative drawing of `ILLUSTRATION_SIZE`, and scales it down to the free space. */
export function IllustrationFrame({
  children,
}: IllustrationFrameProps): ReactElement {
  const [scale, setScale] = useState<number | null>(null);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    const size = Math.min(layout.width, layout.height, ILLUSTRATION_SIZE);
    setScale(size / ILLUSTRATION_SIZE);
  }

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.frame}>
      {scale !== null && (
        <View style={[styles.drawing, {transform: [{scale}]}]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  drawing: getCircleStyle(ILLUSTRATION_SIZE),
});
