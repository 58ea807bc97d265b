import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING, TRANSITION_MS } from '../../constants/layout';
import { useAccessibilitySettings } from '../../context/AccessibilityContext';
import { useServices } from '../../context/ServicesContext';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { restoreSession } from '../../state/slices/history';
import type { ToastMessage } from '../../state/slices/toast';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const DURATION_MS: Record<ToastMessage['tone'], number> = {
  success: 2500,
  info: 5000,
  error: 5000,
};
const SCREEN_READER_DURATION_MS = 15_000;

const ICONS: Record<ToastMessage['tone'], IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

function ToastCard({
  message,
  onDismiss,
}: {
  message: ToastMessage;
  onDismiss: () => void;
}): ReactNode {
  const { tone, text, deletedSession } = message;
  const width = useContentWidth() - 2 * SCREEN_MARGIN;
  const dispatch = useAppDispatch();
  return (
    <Card background="inverseSurface" style={[styles.card, { width }]}>
      <Icon name={ICONS[tone]} color={tone === 'success' ? 'inversePrimary' : 'onInverseSurface'} />
      <AppText role="alert" preset="label" color="onInverseSurface" style={styles.text}>
        {text}
      </AppText>
      {deletedSession ? (
        <Touchable
          accessibilityLabel="Undo"
          onPress={() => dispatch(restoreSession(deletedSession))}
          style={styles.action}
        >
          <AppText preset="bodyStrong" color="inversePrimary" isCentered>
            Undo
          </AppText>
        </Touchable>
      ) : (
        <IconButton
          icon="close"
          color="onInverseSurface"
          accessibilityLabel="Dismiss"
          onPress={onDismiss}
        />
      )}
    </Card>
  );
}

/** Shows and announces the store's latest message, replacing the previous one. */
export function ToastHost(): ReactNode {
  const container = useRef<ToastContainer>(null);
  const { latestMessage, messageCount } = useAppSelector((state) => state.toast);
  const { isScreenReaderEnabled, isReducedMotion } = useAccessibilitySettings();
  const { announceText } = useServices();
  const insets = useSafeAreaInsets();

  const showMessage = useEffectEvent((message: ToastMessage) => {
    container.current?.show(message.text, {
      data: message,
      duration: isScreenReaderEnabled ? SCREEN_READER_DURATION_MS : DURATION_MS[message.tone],
    });
    announceText(message.text);
  });

  useEffect(() => {
    if (latestMessage) showMessage(latestMessage);
  }, [latestMessage, messageCount]);

  return (
    <ToastContainer
      // One container per message: the library can drop a new toast while it removes an old one.
      key={messageCount}
      ref={container}
      placement="top"
      // The library applies the top inset on iOS only.
      offsetTop={(Platform.OS === 'ios' ? 0 : insets.top) + SPACING.xs}
      // The swipe gesture would take taps away from Undo.
      swipeEnabled={false}
      animationDuration={isReducedMotion ? 0 : TRANSITION_MS}
      renderToast={({ data, onHide }) => <ToastCard message={data} onDismiss={onHide} />}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',

    paddingStart: SPACING.lg,
  },
  text: { flex: 1, marginStart: SPACING.md, paddingVertical: SPACING.sm },
  action: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg },
});
