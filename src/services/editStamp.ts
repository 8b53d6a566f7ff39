let stamp: string | undefined;

/** Marks the edits that no other device can have seen yet. */
export const editStamp = (): string => (stamp ??= Math.random().toString(36).slice(2));

/** After an export another device may hold the edits so far, so later ones must be told from them. */
export function renewEditStamp(): void {
  stamp = undefined;
}
