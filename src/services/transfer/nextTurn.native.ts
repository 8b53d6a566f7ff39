/**
 * Lets waiting events run. Android stops timers in the background, while an idle callback is a task in
 * React Native's own scheduler, which goes on.
 */
export const nextTurn = (): Promise<void> => new Promise((resolve) => requestIdleCallback(() => resolve()));
