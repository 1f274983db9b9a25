import * as ExpoNotifications from 'expo-notifications';
import { Linking, type Permission, PermissionsAndroid } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from '../ports/permissions';

// Any one of a list suffices: the user may grant only the approximate location.
const ANDROID_PERMISSIONS: Record<Exclude<PermissionName, 'notifications'>, Permission[]> = {
  camera: ['android.permission.CAMERA'],
  microphone: ['android.permission.RECORD_AUDIO'],
  location: ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.ACCESS_COARSE_LOCATION'],
};

export function createAndroidPermissions(): Permissions {
  return {
    async isGranted(name) {
      // POST_NOTIFICATIONS exists only from Android 13; expo-notifications covers the earlier versions too.
      if (name === 'notifications') return (await ExpoNotifications.getPermissionsAsync()).granted;
      const checks = ANDROID_PERMISSIONS[name].map((permission) => PermissionsAndroid.check(permission));
      return (await Promise.all(checks)).includes(true);
    },
    request: (name) =>
      name === 'notifications' ? requestNotifications() : requestAny(ANDROID_PERMISSIONS[name]),
    openSettings: () => Linking.openSettings(),
  };
}

async function requestAny(permissions: Permission[]): Promise<PermissionStatus> {
  const results = Object.values(await PermissionsAndroid.requestMultiple(permissions));
  if (results.includes('granted')) return 'granted';
  return results.includes('denied') ? 'denied' : 'blocked';
}

async function requestNotifications(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await ExpoNotifications.requestPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}
