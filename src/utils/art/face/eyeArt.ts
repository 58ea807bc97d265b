import type { ArtDefinition } from '../../../types/art';

export const EYE_ART: Record<string, ArtDefinition> = {};
