import type { ArtDefinition } from '../../../types/art';

export const WRIST_ART: Record<string, ArtDefinition> = {};
