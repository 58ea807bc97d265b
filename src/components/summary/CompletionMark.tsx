import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { RADIUS, SPACING, TRANSITION_MS } from '../../constants/layout';
import { useAccessibilitySettings } from '../../context/AccessibilityContext';
import { useColors } from '../../context/ThemeContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CHECK_PATH = 'M27 45 L39 57 L61 33';
const CHECK_LENGTH = 50;

/** A disc that grows while its check mark is drawn. */
export function CompletionMark(): ReactNode {
  const colors = useColors();
  const { isReducedMotion } = useAccessibilitySettings();
  const progress = useSharedValue(isReducedMotion ? 1 : 0);

  useEffect(() => {
    progress.set(withDelay(TRANSITION_MS, withTiming(1)));
  }, [progress]);

  const discStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.7 + 0.3 * progress.get() }],
  }));
  const checkProps = useAnimatedProps(() => ({
    strokeDashoffset: CHECK_LENGTH * (1 - progress.get()),
  }));

  return (
    <View aria-hidden style={[styles.halo, { backgroundColor: colors.tintGreen }]}>
      <Animated.View style={discStyle}>
        <Svg width={88} height={88}>
          <Circle cx={44} cy={44} r={44} fill={colors.primary} />
          <AnimatedPath
            d={CHECK_PATH}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={7}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={CHECK_LENGTH}
            animatedProps={checkProps}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: SPACING.xl, borderRadius: RADIUS.pill },
});
