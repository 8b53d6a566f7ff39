import isEqual from 'fast-deep-equal';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { View } from 'react-native';
import { useToast } from '../../../components/feedback/toasts';
import { useLeaveGuard } from '../../../components/feedback/useLeaveGuard';
import { useTask } from '../../../components/feedback/useTask';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import type { Form } from '../../../components/fields/useFields';
import { ActionButton, AppText, Columns, layouts, Pair, Panel, Shell } from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject, useProjectEditor } from '../../../context/workspace';
import { lineOf } from '../../../core/projects/assetLine';
import { withNewAssets } from '../../../core/projects/edits';
import type { Project } from '../../../core/projects/project';
import { BLANK_QUICK_ENTRY, QUICK_FIELDS, quickAsset } from '../../../core/projects/quickAsset';
import { totalsOfAssets } from '../../../core/projects/totals';
import { optionName } from '../../../locales/describeField';
import { assetName } from '../../../locales/describeProject';
import { describeReason } from '../../../locales/describeReason';
import { freshId, presentMoment } from '../../../services/device';
import { RunningTotal } from '../RunningTotal';
import { useProjectFields } from '../useProjectFields';
import { ClassPick } from './ClassPick';

type QuickEntry = typeof BLANK_QUICK_ENTRY;

interface QuickFormProps {
  ref: Ref<Pick<Form, 'validate'>>;
  project: Project;
  entry: QuickEntry;
  onChange(changes: Partial<QuickEntry>): void;
}

function QuickForm({ ref, project, entry, onChange }: QuickFormProps) {
  const locale = useLocale();
  const { t } = locale;
  const form = useProjectFields(project, QUICK_FIELDS, entry, onChange);
  useImperativeHandle(ref, () => form);
  return (
    <Columns
      first={
        <Panel icon="tag-outline" title={t('asset.identification')}>
          <FieldEntry {...form.wire(QUICK_FIELDS.title)} label={t('quickAsset.name')} autoFocus />
          <ClassPick project={project} value={entry.classId} onChange={(classId) => onChange({ classId })} />
          <Pair least={150}>
            <FieldEntry {...form.wire(QUICK_FIELDS.tag)} autoCapitalize="characters" />
            <FieldEntry {...form.wire(QUICK_FIELDS.quantity)} fallback={1} />
          </Pair>
        </Panel>
      }
      second={
        <Panel icon="cash" title={t('bulk.unitValue')}>
          <Pair>
            <FieldEntry {...form.wire(QUICK_FIELDS.yearMade)} />
            <FieldEntry
              {...form.wire(QUICK_FIELDS.condition)}
              label={t('methods.condition')}
              nameOf={(option) =>
                option === null ? t('quickAsset.asClass') : optionName(QUICK_FIELDS.condition, option, locale)
              }
            />
          </Pair>
          <FieldEntry {...form.wire(QUICK_FIELDS.historicalCost)} hint={t('quickAsset.costHint')} />
          <FieldEntry {...form.wire(QUICK_FIELDS.replacementValue)} hint={t('quickAsset.newValueHint')} />
        </Panel>
      }
    />
  );
}

/** Adds assets by hand, one after another. Each takes the class of the one before. */
export function NewAssetScreen({ route: { params } }: RouteProps<'NewAsset'>) {
  const locale = useLocale();
  const { t } = locale;
  const project = useOpenProject();
  const { edit } = useProjectEditor();
  const toast = useToast();
  const { run } = useTask();
  const form = useRef<Pick<Form, 'validate'>>(null);
  const start = (classId: string | null) => ({ id: freshId(), entry: { ...BLANK_QUICK_ENTRY, classId } });
  const [{ id, entry }, setDraft] = useState(() =>
    start(params.classId ?? (project.classes.length === 1 ? project.classes[0]!.id : null)),
  );
  const hasWork = !isEqual({ ...entry, classId: null }, BLANK_QUICK_ENTRY);
  const guard = useLeaveGuard(hasWork, 'assetList');
  const asset = quickAsset(id, presentMoment(), project, entry);
  const { reason: lack } = lineOf(project, asset);

  const add = (next: () => void) =>
    run(async () => {
      if (!(await form.current!.validate())) return;
      edit((open) => withNewAssets(open, [asset]));
      next();
      toast(t('quickAsset.added', { name: assetName(asset, locale) }));
    });

  return (
    <Shell
      title={t('quickAsset.title')}
      subtitle={project.title}
      bar={
        <>
          {lack ? (
            <AppText role="status" kind="strong" colour="amber">
              {describeReason(lack, locale)}
            </AppText>
          ) : (
            <RunningTotal
              name={t('moveIn.figure.value')}
              totals={totalsOfAssets(project, [asset])}
              currency={project.currency}
            />
          )}
          <View style={layouts.wrap}>
            <ActionButton
              icon="plus"
              label={t('action.addAnother')}
              onPress={() => add(() => setDraft(start(entry.classId)))}
            />
            <ActionButton
              filled
              icon="check"
              label={t('action.done')}
              onPress={() => (hasWork ? add(guard.leave) : guard.leave())}
            />
          </View>
        </>
      }
    >
      <QuickForm
        key={id}
        ref={form}
        project={project}
        entry={entry}
        onChange={(changes) => setDraft((last) => ({ ...last, entry: { ...last.entry, ...changes } }))}
      />
      {guard.question}
    </Shell>
  );
}
