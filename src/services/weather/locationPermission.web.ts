import { PermissionStatus, requestForegroundPermissionsAsync } from "expo-location";

export async function askForLocation(): Promise<boolean> {
  // In a browser, expo-location's request also waits for a position, which may never come.
  const permission = await navigator.permissions.query({ name: "geolocation" });
  const answered = new Promise<boolean>((resolve) => {
    permission.onchange = () => resolve(permission.state === "granted");
  });
  const requested = requestForegroundPermissionsAsync().then(
    ({ status }) => status === PermissionStatus.GRANTED,
  );
  return Promise.race([answered, requested]);
}

/** A page can't open the browser's settings. */
export const openLocationSettings: (() => Promise<void>) | null = null;
