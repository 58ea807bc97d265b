import type { ArtDefinition } from '../../../types/art';

export const BODY_ART: Record<string, ArtDefinition> = {};
