import { Linking } from 'react-native';

export function openDeviceSettings(): void {
  void Linking.openSettings();
}
