import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { ART_COLORS_BY_SCHEME } from '../../constants/artColors';
import { useThemeScheme } from '../../context/ThemeContext';
import { getStillPaths } from '../../utils/art/artCache';
import { getPaintProps } from '../../utils/art/paths';

export function StillPaths({ artAsset }: { artAsset: string }): ReactNode {
  const colors = ART_COLORS_BY_SCHEME[useThemeScheme()];
  return getStillPaths(artAsset).map(({ paint, geometry }, index) => (
    <Path key={index} {...getPaintProps(paint, colors)} {...geometry} />
  ));
}
