import isEqual from 'fast-deep-equal';
import { asComplete, canComplete, UNSIGNED } from '../core/lifecycle';
import type { AssetLine } from '../core/projects/assetLine';
import type { Project } from '../core/projects/project';
import type { Appraiser } from '../core/settings';
import type { Valuation } from '../core/valuation';
import { fromRecord, toRecord } from '../documents/exchange/record';
import { presentMoment } from '../services/device';
import type { Library } from '../services/library';
import type { Editor, RecordKind } from './editor';
import { lastSeen } from './lastSeen';

export type Change = (valuation: Valuation) => Valuation;

export const valuationKindOf = (library: Library): RecordKind<Valuation> => ({
  load: library.get,
  save: library.save,
  delete: library.delete,
  aside: {
    key: 'peritia.unsaved',
    write: (valuation) => JSON.stringify(toRecord(valuation)),
    async read(json) {
      const unsaved = fromRecord(JSON.parse(json));
      return { unsaved, stored: (await library.getMany([unsaved.id]))[0] };
    },
  },
});

/** A view onto one open valuation. Once another record opens, it keeps the last version that it saw, and changes nothing. */
export function createValuationEditor(editor: Editor, kind: RecordKind<Valuation>, id: string) {
  const current = lastSeen(() => [editor.current(kind)].find((open) => open?.id === id));

  function replace(next: Valuation) {
    editor.replace(kind, next);
    current();
  }

  /** A change that changes nothing is only looking: it makes no draft and leaves `updatedAt` alone. */
  function edit(change: Change) {
    const next = change(current());
    if (!isEqual(next, current())) replace({ ...next, ...UNSIGNED, updatedAt: presentMoment().instant });
  }

  return {
    current,
    edit,
    /** Without what it inherits, which is nothing outside a project. */
    own: current,
    editOwn: edit,
    project: (): Project | null => null,
    line: (): AssetLine | null => null,

    /** Marks the valuation complete if it can be, under this device's signer, and saves. */
    complete(device: Appraiser) {
      const valuation = current();
      const { today } = presentMoment();
      if (valuation.status === 'draft' && canComplete(valuation, today))
        replace(asComplete(valuation, device, today));
      return editor.flush();
    },

    /** Names who signs a complete valuation, which stays complete. */
    sign: (signer: Appraiser) => replace({ ...current(), signer, updatedAt: presentMoment().instant }),
  };
}

export type ValuationEditor = ReturnType<typeof createValuationEditor>;
