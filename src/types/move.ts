export const BODY_PARTS = [
  'neck',
  'shoulders',
  'back',
  'spine',
  'hips',
  'wrists',
  'eyes',
  'legs',
] as const;
export type BodyPart = (typeof BODY_PARTS)[number];

export const POSITIONS = ['seated', 'standing', 'floor'] as const;
export type Position = (typeof POSITIONS)[number];

export interface Move {
  id: string;
  name: string;
  bodyParts: BodyPart[];
  /** One line of instruction, shown and spoken in the Player. */
  cue: string;
  /** Key of the move's pose art. */
  artAsset: string;
  defaultSeconds: number;
  floor: boolean;
  officeFriendly: boolean;
  position: Position;
  /** `sequential` does the left side and then the right; `alternating` changes side every repetition. */
  sideMode: 'none' | 'sequential' | 'alternating';
  type: 'hold' | 'movement';
  /** Two to four short instructions. */
  steps: string[];
  /** Where the user feels the move. */
  targetArea: string;
  caution: string;
}
