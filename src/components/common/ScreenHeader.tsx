import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactNode {
  const navigation = useAppNavigation();

  function goBack(): void {
    // A screen that is animating out can still be tapped.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" accessibilityLabel="Back" onPress={goBack} />
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" preset="subtitle" isCentered>
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  actions: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
});
