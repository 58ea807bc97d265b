import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../../context/ThemeContext';

export function Divider({ inset }: { inset: number }): ReactNode {
  return (
    <View style={{ height: 1, marginStart: inset, backgroundColor: useColors().surfaceVariant }} />
  );
}
