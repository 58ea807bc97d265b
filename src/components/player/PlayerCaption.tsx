import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useAccessibilitySettings } from '../../context/AccessibilityContext';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { PlayerState } from '../../types/player';
import { capitalizeText, formatClockDuration, formatCount } from '../../utils/format';
import { getCurrentMove, getRemainingSeconds, getSide, isSwitchingSides } from '../../utils/player';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface StatusLabel {
  text: string;
  color: ColorToken;
  icon?: IconName;
}

function getStatusLabel(player: PlayerState): StatusLabel {
  const side = getSide(player);
  const sideText = side && `${capitalizeText(side)} side`;
  if (player.status === 'paused') {
    return { text: sideText ? `Paused · ${sideText}` : 'Paused', color: 'onSurface' };
  }
  if (player.phase === 'ready') return { text: 'Get ready', color: 'primary' };
  if (player.phase === 'transition') return { text: 'Next up', color: 'highlightText' };
  if (isSwitchingSides(player)) {
    return { text: 'Switch sides', color: 'highlightText', icon: 'swap-horizontal' };
  }
  const instruction = getCurrentMove(player).type === 'hold' ? 'Hold' : 'Keep moving';
  return { text: sideText ?? instruction, color: 'primary' };
}

interface PlayerCaptionProps {
  player: PlayerState;
  onOpenMove: () => void;
}

/** The status, countdown, move name and cue below the ring. */
export function PlayerCaption({ player, onOpenMove }: PlayerCaptionProps): ReactNode {
  const move = getCurrentMove(player);
  const isShortWindow = useIsShortWindow();
  const status = getStatusLabel(player);
  const remainingSeconds = getRemainingSeconds(player);

  const { isScreenReaderEnabled } = useAccessibilitySettings();
  // A screen reader would read a focused label again at every tick.
  const timerLabel =
    isScreenReaderEnabled && player.status !== 'paused'
      ? 'Timer running. Pause to hear the time left'
      : `${formatCount(remainingSeconds, 'second')} left`;

  return (
    <View style={styles.caption}>
      <View style={isShortWindow ? styles.inlineClock : styles.caption}>
        <View style={styles.row}>
          {status.icon && <Icon name={status.icon} color={status.color} />}
          <AppText preset="title" color={status.color} isCentered style={styles.wrapping}>
            {status.text}
          </AppText>
        </View>
        <AppText
          role="timer"
          accessibilityLabel={timerLabel}
          preset={isShortWindow ? 'countdownSmall' : 'countdown'}
          color={player.status === 'paused' ? 'onSurfaceVariant' : 'onSurface'}
          maxFontSizeMultiplier={1.2}
        >
          {player.phase === 'running' ? formatClockDuration(remainingSeconds) : remainingSeconds}
        </AppText>
      </View>
      <Touchable
        accessibilityLabel={`${move.name}, show instructions`}
        hitSlop={SPACING.md}
        onPress={onOpenMove}
        style={styles.row}
      >
        <AppText preset={isShortWindow ? 'title' : 'headline'} isCentered style={styles.wrapping}>
          {move.name}
        </AppText>
        <Icon name="information-circle-outline" color="onSurfaceVariant" />
      </Touchable>
      <AppText
        preset={isShortWindow ? 'detail' : 'body'}
        color="onSurfaceVariant"
        isCentered
        style={styles.cue}
      >
        {move.cue}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  inlineClock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 280,
    columnGap: SPACING.md,
  },
  wrapping: { flexShrink: 1 },
  cue: { marginTop: SPACING.xs },
});
