import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Expo's template and libraries declare these for features that Lorito does not use. */
const UNUSED = ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'ACCESS_WIFI_STATE'];
const ANDROID_9 = '28';

const withFewestPermissions: ConfigPlugin = (config) =>
  withAndroidManifest(
    AndroidConfig.Permissions.withBlockedPermissions(
      config,
      UNUSED.map((name) => `android.permission.${name}`),
    ),
    (android) => {
      // Up to Android 9, expo-image-picker will not open the system camera without this one.
      const storage = android.modResults.manifest['uses-permission']?.find(
        ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
      );
      if (storage)
        Object.assign(storage.$, {
          'android:maxSdkVersion': ANDROID_9,
          'tools:replace': 'android:maxSdkVersion',
        });
      return android;
    },
  );

export default withFewestPermissions;
