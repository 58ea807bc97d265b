import { nanoid } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { getMove } from '../../data/catalog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { BODY_PARTS, type BodyPart } from '../../types/move';
import { capitalizeText } from '../../utils/format';
import { AppText } from '../common/AppText';
import { MoveThumbnail } from '../common/MoveThumbnail';
import { Touchable } from '../common/Touchable';

const MOVE_ID_BY_BODY_PART: Record<BodyPart, string> = {
  neck: 'chin-to-chest',
  shoulders: 'cross-body-arm-stretch',
  back: 'cat-cow',
  spine: 'standing-side-bend',
  hips: 'butterfly',
  wrists: 'prayer-stretch',
  eyes: 'slow-eye-movements',
  legs: 'standing-quad-stretch',
};

export function BodyPartGrid(): ReactNode {
  const navigation = useAppNavigation();
  const width = useContentWidth();
  const columnCount = useIsLargeText() ? 2 : 4;
  const tileSize = Math.floor((width - 2 * SCREEN_MARGIN + SPACING.sm) / columnCount) - SPACING.sm;

  return (
    <View style={styles.grid}>
      {BODY_PARTS.map((bodyPart) => (
        <Touchable
          key={bodyPart}
          accessibilityLabel={`Focus on ${bodyPart}`}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'Library',
              params: { bodyPart, requestId: nanoid() },
            })
          }
          style={[styles.tile, { width: tileSize }]}
        >
          <MoveThumbnail
            move={getMove(MOVE_ID_BY_BODY_PART[bodyPart])}
            size={tileSize}
            borderRadius={RADIUS.card}
          />
          <AppText preset="label" isCentered numberOfLines={1} adjustsFontSizeToFit>
            {capitalizeText(bodyPart)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  tile: { gap: SPACING.xs },
});
