import { useDeferredValue, useMemo, useState } from 'react';
import type { AssetLine } from '../../../core/projects/assetLine';
import type { AssetList } from '../../../core/projects/assetList';
import type { Project } from '../../../core/projects/project';

/** The ticked lines, while choosing. Only those shown count. A change to the assets ends the choosing, and its Undo resumes it. */
export function useAssetSelection({ assets }: Project, shown: readonly AssetLine[]) {
  const [choice, setChoice] = useState<{ among: AssetList; ids: ReadonlySet<string> } | null>(null);
  const ids = choice?.among === assets ? choice.ids : null;
  const drawn = useDeferredValue(ids);
  return {
    lines: useMemo(() => ids && shown.filter(({ own }) => ids.has(own.id)), [ids, shown]),
    start: () => setChoice({ among: assets, ids: new Set() }),
    end: () => setChoice(null),
    /** Undefined while not choosing. The rows follow the bar out of the choosing. */
    holds: (lines: readonly AssetLine[]) => (drawn ? lines.every(({ own }) => drawn.has(own.id)) : undefined),
    tick(lines: readonly AssetLine[], isTicked: boolean) {
      setChoice((last) => {
        const next = new Set(last?.among === assets ? last.ids : null);
        for (const { own } of lines) next[isTicked ? 'add' : 'delete'](own.id);
        return { among: assets, ids: next };
      });
    },
  };
}

export type AssetSelection = ReturnType<typeof useAssetSelection>;
