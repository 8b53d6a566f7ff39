/** A closing page cannot wait for the database, so what is not saved yet goes where it can be written at once. */
export function setAsideOnClosing(key: string, unsaved: () => string | null): void {
  addEventListener('pagehide', () => {
    const json = unsaved();
    if (json) localStorage.setItem(key, json);
  });
  // A page that the browser kept alive still has the work itself.
  addEventListener('pageshow', () => localStorage.removeItem(key));
}

export function takeSetAside(key: string): string | null {
  const json = localStorage.getItem(key);
  localStorage.removeItem(key);
  return json;
}
