import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile, type IconTone } from './IconTile';
import { ListRow } from './ListRow';

interface NoticeCardProps {
  icon: IconName;
  tone: IconTone;
  title: string;
  description: string;
  /** Buttons, shown side by side below the text. */
  children?: ReactNode;
}

export function NoticeCard({
  icon,
  tone,
  title,
  description,
  children,
}: NoticeCardProps): ReactNode {
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        description={description}
      />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingTop: 0,
  },
});
