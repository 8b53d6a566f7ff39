/** A phone has no history to keep: the stack and each dialog answer its back button by themselves. */
export const addBackStep: (close: () => void) => () => void = () => () => undefined;
