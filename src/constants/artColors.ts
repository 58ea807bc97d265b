import type { ColorScheme } from './colors';

const LIGHT_ART_COLORS = {
  outline: '#2B2A33',
  skin: '#F2C19E',
  skinShade: '#DFA581',
  blush: '#EDA88B',
  lips: '#B5584C',
  nail: '#FADFCD',
  eyeWhite: '#FFFFFF',
  iris: '#6B4632',
  hair: '#3B2B2B',
  hairShine: '#6A4F49',
  shirt: '#63B875',
  shirtShade: '#479A5D',
  trousers: '#4C5B7C',
  trousersShade: '#394561',
  shoe: '#FFFFFF',
  shoeShade: '#DADFE6',
  prop: '#D9C3A3',
  propShade: '#C2A883',
  mat: '#B7BBEA',
  matShade: '#979CD8',
  ground: '#2B2A3312',
  arrow: '#D96400',
  stretch: '#FF9A3C',
  stretchHalo: '#FFB05C59',
};

/** The role of a color in the art. */
export type ArtColor = keyof typeof LIGHT_ART_COLORS;
export type ArtColors = Record<ArtColor, string>;

const DARK_ART_COLORS: ArtColors = {
  ...LIGHT_ART_COLORS,
  outline: '#14131A',
  skin: '#EDBA96',
  skinShade: '#D69C78',
  blush: '#E7A083',
  hair: '#7A5646',
  hairShine: '#A47B65',
  shirt: '#6FC281',
  shirtShade: '#50A366',
  trousers: '#8596BE',
  trousersShade: '#66769D',
  shoe: '#F1F3F6',
  shoeShade: '#C2C8D2',
  prop: '#7F7663',
  propShade: '#655D4D',
  mat: '#555B96',
  matShade: '#414677',
  ground: '#FFFFFF14',
  arrow: '#FFB74D',
};

export const ART_COLORS_BY_SCHEME: Record<ColorScheme, ArtColors> = {
  light: LIGHT_ART_COLORS,
  dark: DARK_ART_COLORS,
};
