import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';

interface FieldLabelProps {
  label: string;
  count: number;
  maxCount: number;
}

export function FieldLabel({ label, count, maxCount }: FieldLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText preset="bodyStrong">{label}</AppText>
      <AppText preset="detail" color={count > maxCount ? 'error' : 'onSurfaceVariant'}>
        {`${count} of ${maxCount}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
