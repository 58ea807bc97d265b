import { Appearance } from 'react-native';
import { setNativeAppearance } from '../../../src/services/nativeAppearance';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('appearance %s sets the color scheme %s', (appearance, expectedScheme) => {
  jest.spyOn(Appearance, 'setColorScheme').mockReturnValue(undefined);
  setNativeAppearance(appearance);
  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
