const LIGHT_COLORS = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEEEC',
  onSurface: '#1F2421',
  onSurfaceVariant: '#5F6662',
  inverseSurface: '#1F2421',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#A5D6A7',
  primary: '#2E7D32',
  onPrimary: '#FFFFFF',
  /** For graphics only: its contrast on light surfaces is below 4.5:1. Text uses highlightText. */
  highlight: '#D96400',
  highlightText: '#A84B00',
  outline: '#DDDDDD',
  progressTrack: '#1F24211F',
  switchTrack: '#B9BFBB',
  switchThumb: '#FFFFFF',
  error: '#C62828',
  onError: '#FFFFFF',
  tintGreen: '#E8F5E9',
  tintAmber: '#FFF1DC',
  tintIndigo: '#F0F1FC',
  tintRed: '#FDECEA',
  /** Gives a light tint an edge against the background. */
  tintBorder: '#1F242112',
  /** Behind art that sits on a tint. */
  artBackdrop: '#FFFFFFB3',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#121212',
  surface: '#1E1E1E',
  surfaceVariant: '#2B2D2B',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#AAAAAA',
  inverseSurface: '#F0F2F0',
  onInverseSurface: '#1F2421',
  inversePrimary: '#256B29',
  primary: '#81C784',
  onPrimary: '#0B1F0D',
  highlight: '#FFB74D',
  highlightText: '#FFB74D',
  outline: '#333333',
  progressTrack: '#FFFFFF29',
  switchTrack: '#555955',
  switchThumb: '#FFFFFF',
  error: '#E57373',
  onError: '#2A0808',
  tintGreen: '#223527',
  tintAmber: '#3A2F1E',
  tintIndigo: '#282B45',
  tintRed: '#3B2323',
  tintBorder: '#FFFFFF00',
  artBackdrop: '#FFFFFF14',
};

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};
