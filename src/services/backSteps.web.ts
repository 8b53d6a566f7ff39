/** What closes each open screen and dialog, the earliest first. */
let steps: (() => void)[] = [];
/** The depth that the app has asked the browser to return to, until it arrives. */
let destination: number | undefined;

/** An entry holds only its depth, so neither Forward nor a reload can open a screen without its valuation. */
const depthNow = () => (history.state as { depth?: number } | null)?.depth ?? 0;

/** One entry for each step. A single entry, put back after each Back, is one that browsers learn to skip. */
function matchHistory() {
  if (destination !== undefined) return;
  for (let depth = depthNow() + 1; depth <= steps.length; depth++) history.pushState({ depth }, '');
  if (depthNow() <= steps.length) return;
  destination = steps.length;
  history.go(destination - depthNow());
}

/** Waits for all that one action opens and closes. */
const matchHistorySoon = () => void setTimeout(matchHistory);

addEventListener('popstate', () => {
  const isUsersDoing = depthNow() !== destination;
  destination = undefined;
  if (isUsersDoing) for (const close of steps.slice(depthNow()).reverse()) close();
  matchHistorySoon();
});
// A reload starts at the library, at whatever depth it was made.
matchHistorySoon();

/** Gives the browser's Back one more thing to close. Returns the function to call once that has closed. */
export function addBackStep(close: () => void): () => void {
  steps.push(close);
  matchHistorySoon();
  return () => {
    steps = steps.filter((step) => step !== close);
    matchHistorySoon();
  };
}
