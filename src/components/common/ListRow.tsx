import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { AppText } from './AppText';

interface ListRowProps {
  leading: ReactNode;
  title: string;
  titleColor?: ColorToken;
  description?: string;
  trailing?: ReactNode;
}

export function ListRow({
  leading,
  title,
  titleColor,
  description,
  trailing,
}: ListRowProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText preset="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {description ? (
          <AppText preset="detail" color="onSurfaceVariant">
            {description}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
