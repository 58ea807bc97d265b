import { memo, type ReactNode } from 'react';
import { useAccessibilitySettings } from '../../context/AccessibilityContext';
import { getArtAnimation } from '../../utils/art/artCache';
import { AnimatedPaths } from './AnimatedPaths';
import { ArtCanvas } from './ArtCanvas';
import { StillPaths } from './StillPaths';

interface AnimatedPoseArtProps {
  artAsset: string;
  size: number;
  /** While false, the art keeps its current frame: the still frame if it has never played. */
  isPlaying: boolean;
  /** Shows the right side. A change restarts the move from its starting position. */
  isMirrored: boolean;
}

/** A move's art, animated on the UI thread. Under reduced motion it shows the still frame. */
export const AnimatedPoseArt = memo(function AnimatedPoseArt({
  artAsset,
  size,
  isPlaying,
  isMirrored,
}: AnimatedPoseArtProps): ReactNode {
  const { isReducedMotion } = useAccessibilitySettings();
  const animation = isReducedMotion ? undefined : getArtAnimation(artAsset);
  return (
    <ArtCanvas artAsset={artAsset} size={size} isMirrored={isMirrored}>
      {animation ? (
        <AnimatedPaths
          key={artAsset}
          animation={animation}
          isPlaying={isPlaying}
          isMirrored={isMirrored}
        />
      ) : (
        <StillPaths artAsset={artAsset} />
      )}
    </ArtCanvas>
  );
});
