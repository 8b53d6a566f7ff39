import { FieldEntry } from '../../../components/fields/FieldEntry';
import { useRecordFields } from '../../../components/fields/useFields';
import { Pair } from '../../../components/layout';
import type { Asset } from '../../../core/fields/asset';
import type { Valuation } from '../../../core/valuation';
import { NOTED_FIELDS } from '../../../core/visit/steps';

const { notes, usageValue, usageUnit, serial, location } = NOTED_FIELDS;

export function NotedFields({ own, onNote }: { own: Valuation; onNote(changes: Partial<Asset>): void }) {
  const form = useRecordFields(NOTED_FIELDS, own.asset, onNote, own);
  return (
    <>
      <FieldEntry {...form.wire(notes)} />
      <Pair>
        <FieldEntry {...form.wire(usageValue)} />
        <FieldEntry {...form.wire(usageUnit)} />
      </Pair>
      <FieldEntry {...form.wire(serial)} autoCapitalize="characters" />
      <FieldEntry {...form.wire(location)} />
    </>
  );
}
