import { PermissionStatus, requestForegroundPermissionsAsync } from "expo-location";
import { Linking } from "react-native";

export const askForLocation = async () =>
  (await requestForegroundPermissionsAsync()).status === PermissionStatus.GRANTED;

export const openLocationSettings: (() => Promise<void>) | null = () => Linking.openSettings();
