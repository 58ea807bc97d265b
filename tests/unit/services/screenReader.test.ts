import { AccessibilityInfo } from 'react-native';
import { announceText } from '../../../src/services/screenReader';

test('announceText queues the text behind current speech', () => {
  announceText('Session deleted');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Session deleted',
    { queue: true },
  );
});
