import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" color="error" size={18} />
      <AppText role="alert" preset="label" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  message: { flex: 1 },
});
