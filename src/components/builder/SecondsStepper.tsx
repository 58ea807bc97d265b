import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { STEP_SECONDS_INCREMENT } from '../../constants/limits';
import { FONT_FAMILY, MAX_FONT_SCALE } from '../../constants/typography';
import { useColors } from '../../context/ThemeContext';
import { useRepeatWhileHeld } from '../../hooks/useRepeatWhileHeld';
import { clampSeconds, parseSeconds } from '../../utils/routineInput';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

const TEXT_WIDTH = 34;

interface SecondsStepperProps {
  moveName: string;
  seconds: number;
  onSecondsChange: (seconds: number) => void;
}

function StepButton({
  moveName,
  seconds,
  onSecondsChange,
  direction,
}: SecondsStepperProps & { direction: 1 | -1 }): ReactNode {
  const nextSeconds = clampSeconds(seconds + direction * STEP_SECONDS_INCREMENT);
  const applyStep = (): void => onSecondsChange(nextSeconds);
  const holdHandlers = useRepeatWhileHeld(applyStep, nextSeconds !== seconds);
  return (
    <IconButton
      icon={direction > 0 ? 'add' : 'remove'}
      color="primary"

      accessibilityLabel={`${direction > 0 ? 'Lengthen' : 'Shorten'} ${moveName}`}
      aria-valuetext={`${seconds} seconds`}
      isRepeatable
      disabled={nextSeconds === seconds}
      onPress={applyStep}
      {...holdHandlers}
    />
  );
}

export function SecondsStepper({
  moveName,
  seconds,
  onSecondsChange,
  onFocusChange,
}: SecondsStepperProps & { onFocusChange: (isFocused: boolean) => void }): ReactNode {
  const colors = useColors();
  const inputWidth = TEXT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [edit, setEdit] = useState<{ text: string; previousSeconds: number } | null>(null);

  // The draft follows each keystroke, because Save can be tapped while the field keeps its focus.
  function handleChangeText(text: string): void {
    const previousSeconds = edit?.previousSeconds ?? seconds;
    setEdit({ text, previousSeconds });
    onSecondsChange(parseSeconds(text) ?? previousSeconds);
  }

  function handleBlur(): void {
    setEdit(null);
    onFocusChange(false);
  }

  function handleStep(nextSeconds: number): void {
    setEdit(null);
    onSecondsChange(nextSeconds);
  }

  const buttonProps = { moveName, seconds, onSecondsChange: handleStep };
  return (
    <View style={[styles.stepper, { backgroundColor: colors.background }]}>
      <StepButton {...buttonProps} direction={-1} />
      <TextInput
        accessibilityLabel={`Seconds for ${moveName}`}
        value={edit?.text ?? String(seconds)}
        onChangeText={handleChangeText}
        onFocus={() => onFocusChange(true)}
        onBlur={handleBlur}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus

        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, { width: inputWidth, color: colors.onSurface }]}
      />
      <AppText aria-hidden preset="detail" color="onSurfaceVariant">
        s
      </AppText>
      <StepButton {...buttonProps} direction={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  input: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILY.bold,
    fontSize: 16,
    textAlign: 'center',
  },
});
