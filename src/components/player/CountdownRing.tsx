import { memo, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import type { ColorToken } from '../../constants/colors';
import { useColors } from '../../context/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const PIXEL_RATIO = PixelRatio.get();
const STROKE_WIDTH = 10;

interface CountdownRingProps {
  size: number;
  color: ColorToken;
  remainingFraction: SharedValue<number>;
}

export const CountdownRing = memo(function CountdownRing({
  size,
  color,
  remainingFraction,
}: CountdownRingProps): ReactNode {
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    stroke: useColors()[color],
    strokeWidth: STROKE_WIDTH,
  };
  // Each change repaints the whole ring, so changes of less than a pixel are skipped.
  const dashOffset = useDerivedValue(
    () => Math.round(circumference * (1 - remainingFraction.get()) * PIXEL_RATIO) / PIXEL_RATIO,
  );
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  return (
    <Svg aria-hidden width={size} height={size} style={styles.ring}>
      <Circle {...circle} strokeOpacity={0.16} />
      <AnimatedCircle
        {...circle}
        strokeLinecap="round"
        strokeDasharray={circumference}
        animatedProps={animatedProps}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
