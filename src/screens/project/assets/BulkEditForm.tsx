import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { View } from 'react-native';
import { Notice } from '../../../components/feedback/Notice';
import { Segments } from '../../../components/fields/choices';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import type { Form } from '../../../components/fields/useFields';
import { AppText, Columns, Pair, Panel } from '../../../components/layout';
import { useReveal } from '../../../components/layout/usePageScroll';
import { useLocale } from '../../../context/settings';
import { acquiredTooEarly, adopts, BULK_FIELDS, type BulkEdit } from '../../../core/projects/bulkEdit';
import type { Project } from '../../../core/projects/project';
import { ADOPTION_FIELDS, type Valuation } from '../../../core/valuation';
import { optionName } from '../../../locales/describeField';
import { assetName } from '../../../locales/describeProject';
import { counted } from '../../../locales/names';
import { useProjectFields } from '../useProjectFields';
import { ClassPick } from './ClassPick';
import { ResetsPanel } from './ResetsPanel';

interface BulkEditFormProps {
  ref: Ref<Pick<Form, 'validate'>>;
  project: Project;
  assets: readonly Valuation[];
  edit: BulkEdit;
  onChange(changes: Partial<BulkEdit>): void;
}

export function BulkEditForm({ ref, project, assets, edit, onChange }: BulkEditFormProps) {
  const locale = useLocale();
  const { t } = locale;
  const reveal = useReveal();
  const ages = useRef<View>(null);
  const [refusal, setRefusal] = useState<{ edit: BulkEdit; text: string }>();
  const form = useProjectFields(project, BULK_FIELDS, edit, onChange);
  const adoption = useProjectFields(project, ADOPTION_FIELDS, edit.adopted, (changes) =>
    onChange({ adopted: { ...edit.adopted, ...changes } }),
  );

  useImperativeHandle(ref, () => ({
    async validate() {
      if (!(await form.validate()) || (adopts(edit) && !(await adoption.validate()))) return false;
      const early = acquiredTooEarly(project, assets, edit);
      if (!early[0]) return true;
      const text = t('bulk.tooEarly', {
        name: assetName(early[0], locale),
        ...counted(early.length, locale),
      });
      setRefusal({ edit, text });
      reveal(ages.current);
      return false;
    },
  }));

  const unchanged = t('bulk.unchanged');
  const gradeName = (option: unknown) =>
    option === null ? unchanged : optionName(BULK_FIELDS.condition, option, locale);
  const untilAdopted = !adopts(edit) && { isRequired: false, error: undefined };
  return (
    <>
      <AppText colour="subtitle">{t('bulk.hint')}</AppText>
      <Columns
        first={
          <>
            <Panel icon="shape-outline" title={t('bulk.classAndPlace')}>
              <Pair>
                <ClassPick
                  project={project}
                  value={edit.classId}
                  blankName={unchanged}
                  onChange={(classId) => onChange({ classId })}
                />
                <FieldEntry {...form.wire(BULK_FIELDS.location)} />
              </Pair>
            </Panel>
            <Panel ref={ages} icon="timer-sand" title={t('bulk.ageAndCondition')}>
              <Pair>
                <FieldEntry
                  {...form.wire(BULK_FIELDS.condition)}
                  label={t('methods.condition')}
                  nameOf={gradeName}
                />
                <FieldEntry {...form.wire(BULK_FIELDS.usefulLifeYears)} />
              </Pair>
              <Pair>
                <FieldEntry {...form.wire(BULK_FIELDS.yearMade)} />
                <FieldEntry {...form.wire(BULK_FIELDS.acquisitionDate)} />
              </Pair>
              {refusal?.edit === edit && <Notice tone="red" text={refusal.text} />}
              <Segments
                {...form.wire(BULK_FIELDS.boughtUsed)}
                options={[null, true, false]}
                nameOf={(isSo) => (isSo === null ? unchanged : t(isSo ? 'report.yes' : 'report.no'))}
              />
              {edit.boughtUsed && (
                <FieldEntry {...form.wire(BULK_FIELDS.conditionWhenBought)} nameOf={gradeName} />
              )}
            </Panel>
          </>
        }
        second={
          <>
            <Panel icon="cash" title={t('bulk.unitValue')}>
              <FieldEntry {...form.wire(BULK_FIELDS.replacementValue)} hint={t('bulk.newValueHint')} />
              {edit.replacementValue !== null && <FieldEntry {...form.wire(BULK_FIELDS.replacementSource)} />}
              <FieldEntry
                {...adoption.wire(ADOPTION_FIELDS.value)}
                {...untilAdopted}
                hint={t('bulk.adoptedHint')}
              />
              {adopts(edit) && <FieldEntry {...adoption.wire(ADOPTION_FIELDS.reason)} />}
            </Panel>
            <ResetsPanel assets={assets} edit={edit} onChange={onChange} />
          </>
        }
      />
    </>
  );
}
