import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { TRANSITION_MS } from '../../constants/layout';
import { useAccessibilitySettings } from '../../context/AccessibilityContext';
import { useColors } from '../../context/ThemeContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CHECK_PATH = 'M-17 1 L-5 13 L17 -11';
const CHECK_LENGTH = 50;
const RAY_COUNT = 8;

function buildRaysPath(innerRadius: number, outerRadius: number, indexOffset: number): string {
  return Array.from({ length: RAY_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * (index + indexOffset)) / RAY_COUNT;
    const formatPoint = (radius: number): string =>
      `${(radius * Math.cos(angle)).toFixed(1)} ${(radius * Math.sin(angle)).toFixed(1)}`;
    return `M${formatPoint(innerRadius)} L${formatPoint(outerRadius)}`;
  }).join(' ');
}

const RAYS_PATH = buildRaysPath(72, 82, 0);
const DOTS_PATH = buildRaysPath(73, 74, 0.5);

/** A burst that grows while its check mark is drawn. */
export function CompletionMark({ size }: { size: number }): ReactNode {
  const colors = useColors();
  const { isReducedMotion } = useAccessibilitySettings();
  const progress = useSharedValue(isReducedMotion ? 1 : 0);

  useEffect(() => {
    progress.set(withDelay(TRANSITION_MS, withTiming(1)));
  }, [progress]);

  const burstStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.7 + 0.3 * progress.get() }],
  }));
  const checkProps = useAnimatedProps(() => ({
    strokeDashoffset: CHECK_LENGTH * (1 - progress.get()),
  }));

  return (
    <Animated.View aria-hidden style={burstStyle}>
      <Svg width={size} height={size} viewBox="-86 -86 172 172" strokeLinecap="round">
        <Path d={RAYS_PATH} stroke={colors.highlight} strokeWidth={4} />
        <Path d={DOTS_PATH} stroke={colors.primary} strokeWidth={5} />
        <Circle r={61} fill={colors.tintGreen} />
        <Circle r={44} fill={colors.primary} />
        <AnimatedPath
          d={CHECK_PATH}
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={7}
          strokeLinejoin="round"
          strokeDasharray={CHECK_LENGTH}
          animatedProps={checkProps}
        />
      </Svg>
    </Animated.View>
  );
}
