/** A phone lets the app finish its save on the way to the background, so nothing is set aside there. */
export const setAsideOnClosing: (key: string, unsaved: () => string | null) => void = () => undefined;

export const takeSetAside: (key: string) => string | null = () => null;
