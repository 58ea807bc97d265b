import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { RoutineCard } from '../components/routine/RoutineCard';
import { SCREEN_MARGIN, SPACING } from '../constants/layout';
import { useAppSelector } from '../hooks/useStore';
import { selectCustomRoutines } from '../state/slices/routines';
import type { RootScreenProps } from '../types/navigation';

export function MyRoutinesScreen({ navigation }: RootScreenProps<'MyRoutines'>): ReactNode {
  const routines = useAppSelector(selectCustomRoutines);
  return (
    <Screen>
      <ScreenHeader
        title="My routines"
        actions={
          <IconButton
            icon="add"
            color="primary"
            accessibilityLabel="New routine"
            onPress={() => navigation.navigate('Builder')}
          />
        }
      />
      <FlatList
        testID="routine-list"
        data={routines}
        windowSize={5}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <RoutineCard routine={item} />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm },
  item: { paddingBottom: SPACING.md },
});
