import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';

export function SettingsGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.group}>
      {title ? (
        <AppText role="heading" preset="label" color="onSurfaceVariant">
          {title}
        </AppText>
      ) : null}
      <Card>
        {Children.map(Children.toArray(children), (row, index) => (
          <>
            {index > 0 && <Divider inset={60} />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm, marginTop: SPACING.sm },
});
