import { type ReactNode, useState } from 'react';
import { ActivityIndicator, Switch, View } from 'react-native';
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

  async function handleValueChange(value: boolean): Promise<void> {
    setRequestedValue(value);
    await onChange(value);
    setRequestedValue(null);
  }

  const trailing = (
    <Switch
      accessibilityLabel={rowProps.title}
      value={requestedValue ?? isOn}
      onValueChange={handleValueChange}
      trackColor={{ false: colors.switchTrack, true: colors.primary }}
      ios_backgroundColor={colors.switchTrack}
      thumbColor={colors.switchThumb}
    />
  );
  return <InfoRow {...rowProps} trailing={<View>{trailing}</View>} />;
}
