import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { Icon, type IconName } from '../common/Icon';
import { IconTile, type IconTone } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Touchable } from '../common/Touchable';

interface RowProps {
  icon: IconName;
  tone?: IconTone;
  title: string;
  description?: string;
}

export function InfoRow({
  icon,
  tone,
  ...rowProps
}: RowProps & { trailing?: ReactNode }): ReactNode {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      titleColor={tone === 'error' ? 'error' : 'onSurface'}
      {...rowProps}
    />
  );
}

interface ActionRowProps extends RowProps {
  isLoading?: boolean;
  onPress: () => unknown;
}

export function ActionRow({ isLoading = false, onPress, ...rowProps }: ActionRowProps): ReactNode {
  const colors = useColors();
  const trailing = isLoading ? (
    <ActivityIndicator color={colors.primary} />
  ) : (
    <Icon name="chevron-forward" color="onSurfaceVariant" size={18} />
  );
  return (
    <Touchable
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.description}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
    >
      <InfoRow {...rowProps} trailing={trailing} />
    </Touchable>
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => Promise<void>;
}

/** Shows the requested value while it is being saved, and the stored value afterwards. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  const displayedValue = requestedValue ?? isOn;

  async function toggleValue(): Promise<void> {
    setRequestedValue(!isOn);
    await onChange(!isOn);
    setRequestedValue(null);
  }

  // The whole row is the control, which gives it a full-size touch target.
  const indicator = (
    <View aria-hidden style={styles.indicator}>
      <Switch
        value={displayedValue}
        trackColor={{ false: colors.switchTrack, true: colors.primary }}
        ios_backgroundColor={colors.switchTrack}
        thumbColor={colors.switchThumb}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={displayedValue}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={toggleValue}
    >
      <InfoRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
