import type { ArtDefinition } from '../../types/art';
import { BODY_ART } from './body/bodyArt';
import { EYE_ART } from './face/eyeArt';
import { WRIST_ART } from './hands/wristArt';

export const ART_BY_ASSET: Readonly<Record<string, ArtDefinition>> = {
  ...BODY_ART,
  ...WRIST_ART,
  ...EYE_ART,
};
