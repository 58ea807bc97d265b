import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { TRANSITION_MS } from '../../constants/layout';
import { useAccessibilitySettings } from '../../context/AccessibilityContext';
import { useColors } from '../../context/ThemeContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CHECK_PATH = 'M-17 1 L-5 13 L17 -11';
const CHECK_LENGTH = 50;
const RAY_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];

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
        {RAY_ANGLES.map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d="M0 -72 V-82" stroke={colors.highlight} strokeWidth={4} />
            <Circle cx={28} cy={-68} r={2.5} fill={colors.primary} />
          </G>
        ))}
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
