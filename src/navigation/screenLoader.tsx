import * as secondaryScreens from "./secondaryScreens";

type SecondaryScreens = typeof secondaryScreens;

const screens: SecondaryScreens = secondaryScreens;

/** A native bundle already contains every screen. */
export function preloadSecondaryScreens(): void {}

export function getSecondaryScreen<Name extends keyof SecondaryScreens>(name: Name) {
  return screens[name];
}
