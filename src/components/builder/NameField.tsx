import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { MAX_ROUTINE_NAME_LENGTH } from '../../constants/limits';
import { FONT_FAMILY, MAX_FONT_SCALE } from '../../constants/typography';
import { useColors } from '../../context/ThemeContext';
import { measureName } from '../../utils/routineInput';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

interface NameFieldProps {
  name: string;
  error: string | null;
  onNameChange: (name: string) => void;
}

export function NameField({ name, error, onNameChange }: NameFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <FieldLabel label="Name" count={measureName(name)} maxCount={MAX_ROUTINE_NAME_LENGTH} />
      <TextInput
        accessibilityLabel="Routine name"
        value={name}
        onChangeText={onNameChange}
        placeholder="Name your routine"
        placeholderTextColor={colors.onSurfaceVariant}
        returnKeyType="done"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : colors.outline,
          },
        ]}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginBottom: SPACING.md },
  input: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.button,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 18,
  },
});
