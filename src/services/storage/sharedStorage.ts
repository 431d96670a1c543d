// A phone gives the app its storage to itself, for good. A browser does neither.

export const withStorageLock = <T>(operation: () => Promise<T>): Promise<T> => operation();

export const onOutsideChange: (listener: () => void) => () => void = () => () => {};

export function askToKeepStorage(): void {}
