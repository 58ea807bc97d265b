import { AccessibilityInfo } from 'react-native';

/** Queues `text`, because VoiceOver's speech for the tapped control would cut it off. */
export function announceText(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
