import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { MAX_CONTENT_WIDTH, SPACING } from '../constants/layout';
import { useColors } from '../context/ThemeContext';
import type { TabParamList } from '../types/navigation';

const ICONS = { Home: 'home', Library: 'body', History: 'calendar', Settings: 'settings' } as const;

/** Unlike the default tab bar, this one grows with the text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outline,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const icon = ICONS[name as keyof TabParamList];
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            accessibilityLabel={name}
            // iOS has no trait for the tab role.
            accessibilityHint={
              Platform.OS === 'ios' ? `Tab ${index + 1} of ${state.routes.length}` : undefined
            }
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name, params);
            }}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={24} />
            <AppText preset="captionStrong" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH / 4,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
});
