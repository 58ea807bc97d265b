import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { getMove } from '../../data/catalog';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { COVER_MOVE_IDS } from '../../utils/routineArt';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MoveThumbnail } from '../common/MoveThumbnail';

const BENEFITS = [
  'Desk, morning and evening routines',
  'Focus sessions for any body part',
  'Your own routines and full history',
];

/** The window height that the text, plans and actions take. The art gets the rest. */
const CONTENT_HEIGHT = { short: 590, regular: 700 };
const MIN_ART_SIZE = 64;

export function PaywallPitch(): ReactNode {
  const width = useContentWidth();
  const { height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const separator = useIsLargeText() ? ' ' : '\n';
  const freeHeight = height - CONTENT_HEIGHT[isShortWindow ? 'short' : 'regular'];
  const artSize = Math.min(freeHeight, width * 0.35);
  const sideArt = { size: artSize * 0.62, borderRadius: RADIUS.card };

  return (
    <View style={styles.pitch}>
      {artSize >= MIN_ART_SIZE && (
        <View style={styles.row}>
          <MoveThumbnail move={getMove(COVER_MOVE_IDS.morning)} {...sideArt} />
          <MoveThumbnail
            move={getMove(COVER_MOVE_IDS.desk)}
            size={artSize}
            borderRadius={RADIUS.featured}
          />
          <MoveThumbnail move={getMove(COVER_MOVE_IDS.evening)} {...sideArt} />
        </View>
      )}
      <AppText
        role="heading"
        preset={isShortWindow ? 'title' : 'display'}
        isCentered
        style={styles.heading}
      >
        {`Feel looser in${separator}four minutes a day`}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.row}>
            <Icon name="checkmark-circle" color="primary" size={20} />
            <AppText preset={isShortWindow ? 'detail' : 'body'} style={styles.benefit}>
              {benefit}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Keeps the heading clear of the close button.
  heading: { marginHorizontal: 32 },
  benefits: { gap: SPACING.xs, maxWidth: '100%' },
  benefit: { flexShrink: 1 },
});
