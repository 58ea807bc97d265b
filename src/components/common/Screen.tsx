import type { ReactNode, Ref } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorToken } from '../../constants/colors';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useColors } from '../../context/ThemeContext';

interface ScreenProps {
  children: ReactNode;
  /** Controls pinned below the content. */
  footer?: ReactNode;
  /** Sets the footer apart from a long list that scrolls behind it. */
  isFooterRaised?: boolean;
  /** The tab bar then covers the bottom inset. */
  hasTabBar?: boolean;
  background?: ColorToken;
}

/** Fills the window and keeps its content inside the safe area. */
export function Screen({
  children,
  footer,
  isFooterRaised = false,
  hasTabBar = false,
  background = 'background',
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const raisedStyle = [
    styles.raised,
    { backgroundColor: colors.surface, borderColor: colors.outline },
  ];
  return (
    <View style={[styles.screen, { backgroundColor: colors[background], paddingTop: insets.top }]}>
      <View style={[styles.screen, styles.column]}>{children}</View>
      <View
        style={[isFooterRaised && raisedStyle, { paddingBottom: hasTabBar ? 0 : insets.bottom }]}
      >
        {footer ? <View style={[styles.column, styles.footer]}>{footer}</View> : null}
      </View>
    </View>
  );
}

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  /** Centers content that is shorter than the screen. */
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ScrollContent({ ref, children, isCentered, style }: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={[styles.content, isCentered && styles.centered, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  raised: { borderTopWidth: StyleSheet.hairlineWidth },
  footer: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, padding: SCREEN_MARGIN, paddingTop: SPACING.sm },
  centered: { justifyContent: 'center' },
});
