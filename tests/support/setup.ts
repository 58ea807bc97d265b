import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

/** @react-navigation/stack and react-native-toast-notifications still use these APIs. */
const KNOWN_DEPRECATIONS = /^(InteractionManager|SafeAreaView) has been deprecated/;

const printWarning = console.warn;
const unexpectedErrors: string[] = [];

setUpTests();

// These are plain functions, so jest.resetAllMocks() and jest.restoreAllMocks() leave them in place.
console.warn = (...args) => {
  if (!KNOWN_DEPRECATIONS.test(String(args[0]))) printWarning(...args);
};
// A test that expects console.error replaces it with jest.spyOn().
console.error = (...args) => void unexpectedErrors.push(format(...args));

afterEach(() => {
  const messages = unexpectedErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n')}`);
});
