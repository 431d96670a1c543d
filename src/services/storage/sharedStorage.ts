// A phone gives the app its storage to itself, for good. A browser does neither.

export const onOutsideChange: (listener: () => void) => () => void = () => () => {};

export function askToKeepStorage(): void {}
