import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Card } from '../components/common/Card';
import { Screen, ScrollContent } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SPACING } from '../constants/layout';
import { DOCUMENTS } from '../data/documents';
import type { RootScreenProps } from '../types/navigation';

export function DocumentScreen({ route }: RootScreenProps<'Document'>): ReactNode {
  const { title, sections } = DOCUMENTS[route.params.documentId];
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollContent>
        {sections.map(({ heading, text }) => (
          <Card key={heading} style={styles.section}>
            <AppText role="heading" preset="subtitle">
              {heading}
            </AppText>
            <AppText color="onSurfaceVariant">{text}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, padding: SPACING.lg },
});
