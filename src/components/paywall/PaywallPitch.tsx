import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { getMove } from '../../data/catalog';
import { COVER_MOVE_IDS } from '../../utils/routineArt';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { MoveThumbnail } from '../common/MoveThumbnail';

const BENEFITS = [
  'Desk, morning and evening routines',
  'Focus sessions for any body part',
  'Your own routines and full history',
];

/** On a shorter window the art would push the plans out of view. */
const MIN_HEIGHT_FOR_ART = 780;

export function PaywallPitch(): ReactNode {
  const { height } = useWindowDimensions();
  const hasArt = height >= MIN_HEIGHT_FOR_ART;
  const artSize = Math.min(80 + (height - MIN_HEIGHT_FOR_ART) / 3, 128);
  const sideArt = { size: artSize * 0.76, borderRadius: RADIUS.card };

  return (
    <View style={styles.pitch}>
      {hasArt && (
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
        preset={hasArt ? 'display' : 'headline'}
        isCentered
        style={styles.heading}
      >
        {'Feel looser in\nfour minutes a day'}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.row}>
            <Icon name="checkmark-circle" color="primary" size={20} />
            <AppText preset={hasArt ? 'body' : 'detail'} style={styles.benefit}>
              {benefit}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // Keeps the heading clear of the close button.
  heading: { marginHorizontal: 32 },
  benefits: { gap: SPACING.xs, maxWidth: '100%' },
  benefit: { flexShrink: 1 },
});
