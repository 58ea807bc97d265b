import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { getMove } from '../../data/catalog';
import { useContentWidth } from '../../hooks/useContentWidth';
import { AnimatedPoseArt } from '../art/AnimatedPoseArt';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { ArtFrame } from '../common/MoveThumbnail';

export interface OnboardingContent {
  moveId: string;
  badge: { icon: IconName; color: ColorToken; text: string };
  heading: string;
  sentence: string;
}

interface OnboardingCardProps extends OnboardingContent {
  /** The art's share of the window height. */
  artHeightRatio: number;
  isPlaying: boolean;
}

export function OnboardingCard({
  moveId,
  badge,
  heading,
  sentence,
  artHeightRatio,
  isPlaying,
}: OnboardingCardProps): ReactNode {
  const width = useContentWidth();
  const { height } = useWindowDimensions();
  const size = Math.round(Math.min(width * 0.8, height * artHeightRatio));
  const move = getMove(moveId);

  return (
    <View style={styles.card}>
      <ArtFrame move={move} size={size} borderRadius={RADIUS.pill}>
        <AnimatedPoseArt
          artAsset={move.artAsset}
          size={size}
          isPlaying={isPlaying}
          isMirrored={false}
        />
      </ArtFrame>
      <Card aria-hidden style={styles.badge}>
        <Icon name={badge.icon} color={badge.color} />
        <AppText preset="bodyStrong" maxFontSizeMultiplier={1.4}>
          {badge.text}
        </AppText>
      </Card>
      <AppText role="heading" preset="display" isCentered>
        {heading}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered style={styles.sentence}>
        {sentence}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.md,
    marginBottom: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.pill,
  },
  sentence: { maxWidth: 320 },
});
