import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AnimatedPoseArt } from '../components/art/AnimatedPoseArt';
import { AppText } from '../components/common/AppText';
import { Badge, BadgeRow } from '../components/common/Badge';
import { ArtFrame } from '../components/common/MoveThumbnail';
import { NoticeCard } from '../components/common/NoticeCard';
import { Screen, ScrollContent } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { MoveInstructions } from '../components/library/MoveInstructions';
import { RADIUS, SPACING } from '../constants/layout';
import { getMove } from '../data/catalog';
import { useContentWidth } from '../hooks/useContentWidth';
import type { RootScreenProps } from '../types/navigation';
import { capitalizeText } from '../utils/format';

export function MoveDetailScreen({ route }: RootScreenProps<'MoveDetail'>): ReactNode {
  const width = useContentWidth();
  const { height } = useWindowDimensions();
  const artSize = Math.round(Math.min(width * 0.72, height * 0.36));
  const move = getMove(route.params.moveId);
  const details = [`${move.defaultSeconds} s`, capitalizeText(move.position)];
  if (move.officeFriendly) details.push('Office-friendly');

  return (
    <Screen>
      <ScreenHeader title={move.name} />
      <ScrollContent>
        <View style={styles.header}>
          <ArtFrame move={move} size={artSize} borderRadius={RADIUS.pill}>
            <AnimatedPoseArt artAsset={move.artAsset} size={artSize} isPlaying isMirrored={false} />
          </ArtFrame>
          <AppText preset="bodyStrong" isCentered>
            {details.join(' · ')}
          </AppText>
          <BadgeRow>
            {move.bodyParts.map((bodyPart) => (
              <Badge key={bodyPart} label={capitalizeText(bodyPart)} />
            ))}
            {move.sideMode !== 'none' && (
              <Badge
                icon="swap-horizontal"
                label="Both sides"
                color="primary"
                background="tintGreen"
              />
            )}
          </BadgeRow>
        </View>
        <MoveInstructions steps={move.steps} />
        <NoticeCard
          icon="locate"
          tone="warning"
          title="Where to feel it"
          description={move.targetArea}
        />
        <NoticeCard icon="heart" tone="error" title="Take care" description={move.caution} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
});
