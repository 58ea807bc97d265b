import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';
import type { Move } from '../../types/move';
import { TINT_BY_POSITION } from '../../utils/routineArt';
import { PoseArt } from '../art/PoseArt';

interface ArtFrameProps {
  move: Move;
  size: number;
  borderRadius?: number;
  /** Defaults to the tint of the move's position. */
  background?: ColorToken;
}

/** The tinted shape that clips a move's art. */
export function ArtFrame({
  move,
  size,
  borderRadius = RADIUS.thumbnail,
  background = TINT_BY_POSITION[move.position],
  children,
}: ArtFrameProps & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const paint = { backgroundColor: colors[background], borderColor: colors.tintBorder };
  return (
    <View style={[styles.frame, paint, { width: size, height: size, borderRadius }]}>
      {children}
    </View>
  );
}

export function MoveThumbnail(props: ArtFrameProps): ReactNode {
  return (
    <ArtFrame {...props}>
      <PoseArt artAsset={props.move.artAsset} size={props.size} />
    </ArtFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, overflow: 'hidden' },
});
