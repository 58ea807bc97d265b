import type { ReactNode } from 'react';
import { THUMBNAIL_SIZE } from '../../constants/layout';
import type { Move } from '../../types/move';
import { IconTile } from '../common/IconTile';
import { MoveThumbnail } from '../common/MoveThumbnail';

export const UNKNOWN_MOVE_NAME = 'Unavailable move';

/** `move` is undefined for a stored step with an unknown `moveId`. */
export function StepThumbnail({ move }: { move: Move | undefined }): ReactNode {
  if (!move) return <IconTile icon="help" tone="neutral" size={THUMBNAIL_SIZE} />;
  return <MoveThumbnail move={move} size={THUMBNAIL_SIZE} />;
}
