import { memo, type ReactNode } from 'react';
import { ArtCanvas } from './ArtCanvas';
import { StillPaths } from './StillPaths';

interface PoseArtProps {
  artAsset: string;
  size: number;
}

/** The still frame of a move's art, on a transparent square of `size` points. */
export const PoseArt = memo(function PoseArt({ artAsset, size }: PoseArtProps): ReactNode {
  return (
    <ArtCanvas artAsset={artAsset} size={size}>
      <StillPaths artAsset={artAsset} />
    </ArtCanvas>
  );
});
