import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changeSettings, selectSettings } from '../../state/slices/settings';
import { type Appearance, APPEARANCES } from '../../types/settings';
import { capitalizeText } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { SettingsGroup } from './SettingsGroup';

const ICONS: Record<Appearance, IconName> = { system: 'contrast', light: 'sunny', dark: 'moon' };

export function AppearanceGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const settings = useAppSelector(selectSettings);

  return (
    <SettingsGroup title="Appearance">
      <View role="radiogroup" style={styles.options}>
        {APPEARANCES.map((appearance) => {
          const isSelected = appearance === settings.appearance;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={appearance}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={capitalizeText(appearance)}
              onPress={() => dispatch(changeSettings({ appearance }))}
              style={[
                styles.option,
                isSelected && { backgroundColor: colors.tintGreen, borderColor: colors.primary },
              ]}
            >
              <Icon name={ICONS[appearance]} color={color} />
              <AppText preset="label" color={color}>
                {capitalizeText(appearance)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.thumbnail,
  },
});
