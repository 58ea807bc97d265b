import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { PATH_VIEW_BOX } from '../../utils/art/paths';

interface ArtCanvasProps {
  artAsset: string;
  size: number;
  isMirrored?: boolean;
  children: ReactNode;
}

/** The square SVG root of a piece of art. Screen readers skip it: the move's text says the same. */
export function ArtCanvas({ artAsset, size, isMirrored, children }: ArtCanvasProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.canvas, { width: size, height: size }, isMirrored && styles.mirrored]}
      testID={`art-${artAsset}`}
    >
      <Svg width={size} height={size} viewBox={PATH_VIEW_BOX}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden', pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
