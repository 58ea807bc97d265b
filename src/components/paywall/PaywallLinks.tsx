import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { DocumentId } from '../../data/documents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useAppDispatch } from '../../hooks/useStore';
import { restorePurchases } from '../../state/purchases';
import { Button } from '../common/Button';

export function PaywallLinks({ isPurchasing }: { isPurchasing: boolean }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [handleRestore, isRestoring] = usePendingAction(() => dispatch(restorePurchases()));
  const openDocument = (documentId: DocumentId): void =>
    navigation.navigate('Document', { documentId });

  return (
    <View style={styles.row}>
      <Button
        variant="text"
        label="Restore"
        isLoading={isRestoring}
        disabled={isPurchasing}
        onPress={handleRestore}
      />
      <Button variant="text" label="Terms" onPress={() => openDocument('terms')} />
      <Button variant="text" label="Privacy" onPress={() => openDocument('privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    marginVertical: -SPACING.sm,
  },
});
