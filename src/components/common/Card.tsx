import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { CARD_SHADOW, RADIUS } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';

interface CardProps extends ViewProps {
  background?: ColorToken;
}

export function Card({ background = 'surface', style, ...viewProps }: CardProps): ReactNode {
  const backgroundColor = useColors()[background];
  return <View style={[styles.card, { backgroundColor }, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
});
