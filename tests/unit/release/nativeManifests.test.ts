import type { AndroidConfig } from 'expo/config-plugins';
import { COLORS_BY_SCHEME } from '../../../src/constants/colors';
import { ANDROID_PACKAGE } from '../../../src/constants/store';
import { runJsonCommand } from './runJsonCommand';

interface NativeFiles {
  ios: Record<'entitlements' | 'infoPlist' | 'expoPlist', Record<string, unknown>>;
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
    styles: AndroidConfig.Resources.ResourceXML;
  };
}

interface IntrospectedConfig {
  ios: { bundleIdentifier: string };
  _internal: { modResults: NativeFiles };
}

let config: IntrospectedConfig;
let ios: NativeFiles['ios'];
let android: NativeFiles['android'];

beforeAll(() => {
  config = runJsonCommand<IntrospectedConfig>('expo config --type introspect');
  ({ ios, android } = config._internal.modResults);
});

describe('iOS', () => {
  it('has the store identifier', () => {
    expect(config.ios.bundleIdentifier).toBe('app.uncrick.mobile');
  });

  it('has no entitlement, push included', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('declares no protected resource, the microphone included', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });

  it('has no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('supports portrait only', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  it("follows the system's appearance", () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('contacts no update service', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

describe('Android', () => {
  function getPermissionNames({ isRemoved }: { isRemoved: boolean }): string[] {
    return (android.manifest.manifest['uses-permission'] ?? [])
      .filter((permission) => (permission.$['tools:node'] === 'remove') === isRemoved)
      .map((permission) => permission.$['android:name'])
      .sort();
  }

  function getApplication(): AndroidConfig.Manifest.ManifestApplication | undefined {
    return android.manifest.manifest.application?.[0];
  }

  it('has the package that the subscription link names', () => {
    expect(android.manifest.manifest.$.package).toBe(ANDROID_PACKAGE);
  });

  it('requests only the documented permissions', () => {
    expect(getPermissionNames({ isRemoved: false })).toEqual([
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('prevents libraries from adding %s', (permissionName) => {
    expect(getPermissionNames({ isRemoved: true })).toContain(permissionName);
  });

  it('excludes app data from cloud backup', () => {
    expect(getApplication()?.$['android:allowBackup']).toBe('false');
  });

  it('declares no background audio service', () => {
    expect(getApplication()).not.toHaveProperty('service');
  });

  it('supports portrait only', () => {
    expect(getApplication()?.activity?.[0]?.$['android:screenOrientation']).toBe('portrait');
  });

  it('contacts no update service', () => {
    expect(getApplication()?.['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  it('raises the AsyncStorage limit to 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  it.each([
    ['light', 'colors'],
    ['dark', 'colorsNight'],
  ] as const)('uses the %s design tokens in %s', (colorScheme, resourceName) => {
    const { background, primary } = COLORS_BY_SCHEME[colorScheme];

    expect(android[resourceName].resources.color).toEqual(
      expect.arrayContaining([
        { $: { name: 'splashscreen_background' }, _: background },
        { $: { name: 'colorAccent' }, _: primary },
      ]),
    );
  });

  it('applies the accent color to the app theme', () => {
    const theme = android.styles.resources.style?.find((style) => style.$.name === 'AppTheme');

    expect(theme?.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  });
});
