import { memo, type ReactNode } from 'react';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { ART_COLORS_BY_SCHEME, type ArtColors } from '../../constants/artColors';
import { useThemeScheme } from '../../context/ThemeContext';
import type { ArtAnimation } from '../../utils/art/artCache';
import { getPaintProps, getPathGeometry, type PathTrack } from '../../utils/art/paths';
import { useArtProgress } from './useArtProgress';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface TrackPathProps {
  track: PathTrack;
  progress: DerivedValue<number>;
  colors: ArtColors;
}

const TrackPath = memo(function TrackPath({ track, progress, colors }: TrackPathProps): ReactNode {
  // Animated props bypass Path's render, so only props that the native view takes unchanged can be
  // animated. `d` and `opacity` are such props.
  const animatedProps = useAnimatedProps(() => getPathGeometry(track, progress.get()));
  return <AnimatedPath {...getPaintProps(track.paint, colors)} animatedProps={animatedProps} />;
});

const StaticTrackPath = memo(function StaticTrackPath({
  track,
  colors,
}: Omit<TrackPathProps, 'progress'>): ReactNode {
  return <Path {...getPaintProps(track.paint, colors)} {...getPathGeometry(track, 0)} />;
});

interface AnimatedPathsProps {
  animation: ArtAnimation;
  isPlaying: boolean;
  isMirrored: boolean;
}

export function AnimatedPaths({ animation, isPlaying, isMirrored }: AnimatedPathsProps): ReactNode {
  const colors = ART_COLORS_BY_SCHEME[useThemeScheme()];
  const progress = useArtProgress(animation, isPlaying, isMirrored);
  return animation.tracks.map((track, index) =>
    track.isAnimated ? (
      <TrackPath key={index} track={track} progress={progress} colors={colors} />
    ) : (
      <StaticTrackPath key={index} track={track} colors={colors} />
    ),
  );
}
