import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { MAX_FONT_SCALE, TEXT_PRESETS, type TextPreset } from '../../constants/typography';
import { useColors } from '../../context/ThemeContext';

interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorToken;
  isCentered?: boolean;
}

export function AppText({
  preset = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_PRESETS[preset],
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        // With a fixed line height, iOS can shrink such text far below the size that fits.
        textProps.adjustsFontSizeToFit && { lineHeight: undefined },
        style,
      ]}
      {...textProps}
    />
  );
}
