import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, StyleSheet } from 'react-native';

type Name = string | RegExp;

export const HOME_HEADING = /^Good (morning|afternoon|evening)$/;
export const PAYWALL_HEADING = /^Feel looser/;
export const EMPTY_HISTORY_HEADING = 'No sessions yet — start a 4-minute break.';

/** Matches the accessible name of a row in History. */
export const SESSION_ROW_LABEL = /\d+ of \d+ moves(, not counted)?$/;

export const getButton = (name: Name) => screen.getByRole('button', { name });
export const queryButton = (name: Name) => screen.queryByRole('button', { name });
export const getHeading = (name: Name) => screen.getByRole('heading', { name });
export const getSwitch = (name: Name) => screen.getByRole('switch', { name });
export const getTimer = () => screen.getByRole('timer');

/** Finds a toast or a field error. */
export const getAlert = (name: Name) => screen.getByRole('alert', { name });

export function listLabels(pattern: RegExp): string[] {
  return screen.queryAllByLabelText(pattern).map((element) => element.props.accessibilityLabel);
}

/** Returns "<move>, <n> seconds" for each row of Routine Detail. */
export const listRoutineSteps = () => listLabels(/, \d+ seconds$/);

/** Returns "<position>. <move>" for each row of the Builder. */
export function listDraftSteps() {
  return screen.queryAllByText(/^\d+\. /).map((element) => element.props.children);
}

export function getCurrentMoveName() {
  const suffix = /, show instructions$/;
  return getButton(suffix).props.accessibilityLabel.replace(suffix, '');
}

export function getDisplayedStreak() {
  const label = screen.getByLabelText(/^Streak: /).props.accessibilityLabel;
  const [current, best] = label.match(/\d+/g).map(Number);
  return { current, best };
}

export function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

/** Returns the flattened style of `element` and of each native view around it, outermost first. */
export function listAncestorStyles(element) {
  const styles = [];
  for (let node = element; node; node = node.parent) {
    if (typeof node.type === 'string') styles.unshift(StyleSheet.flatten(node.props.style) ?? {});
  }
  return styles;
}

export function getBackgroundColor(element) {
  return listAncestorStyles(element).findLast((style) => style.backgroundColor).backgroundColor;
}

/** The Player is mounted last, after any thumbnail of the same move. */
export function getPlayerArt(artAsset: string) {
  return screen.getAllByTestId(`art-${artAsset}`, { includeHiddenElements: true }).at(-1);
}

export function listCheckedLabels(role: string) {
  return screen
    .queryAllByRole(role, { checked: true })
    .map((element) => element.props.accessibilityLabel);
}

export function listConfirmationTitles(dialogs) {
  return dialogs.requestConfirmation.mock.calls.map(([{ title }]) => title);
}
