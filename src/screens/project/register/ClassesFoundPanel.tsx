import { useState } from 'react';
import { View } from 'react-native';
import { Dialog } from '../../../components/feedback/Dialog';
import { RadioRows } from '../../../components/fields/choices';
import { FieldRemark, Labelled } from '../../../components/fields/Labelled';
import { TextEntry } from '../../../components/fields/TextEntry';
import { AppText, Icon, layouts, LinkButton, Panel, Touchable, usePaging } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { toDecimals } from '../../../core/rounding';
import { distinct } from '../../../documents/tables/lists';
import type { PlannedClass } from '../../../documents/tables/register/import/planClasses';
import { counted, inYears } from '../../../locales/names';
import type { RegisterState } from './useRegister';

interface ClassDialogProps {
  state: RegisterState;
  planned: PlannedClass;
  onDismiss(): void;
}

/** Giving a class the name of another merges the two. */
function ClassDialog({ state: { plan, project, decisions, decide }, planned, onDismiss }: ClassDialogProps) {
  const { t } = useLocale();
  const [name, setName] = useState(planned.name);
  const others = distinct([...plan.classes, ...project.classes].map((other) => other.name)).filter(
    (other) => other && other !== planned.name,
  );
  const { shown, pager } = usePaging(others);

  function rename(to: string | null) {
    const classNames = new Map(decisions.classNames);
    for (const found of planned.found) {
      if (to) classNames.set(found, to);
      else classNames.delete(found);
    }
    decide({ classNames });
    onDismiss();
  }

  return (
    <Dialog
      title={t('register.classes.edit')}
      confirm={{
        label: t(others.includes(name.trim()) ? 'register.classes.merge' : 'register.classes.rename'),
        disabled: name.trim() === '',
        onPress: () => rename(name.trim()),
      }}
      onDismiss={onDismiss}
    >
      <TextEntry label={t('register.classes.name')} value={name} onChange={setName} />
      {planned.found.some((found) => decisions.classNames?.has(found)) && (
        <LinkButton icon="restore" label={t('register.classes.restore')} onPress={() => rename(null)} />
      )}
      {others.length > 0 && (
        <Labelled label={t('register.classes.mergeWith')}>
          <RadioRows
            label={t('register.classes.mergeWith')}
            options={shown.map(({ row }) => row)}
            value={name.trim()}
            nameOf={String}
            onChange={setName}
          />
        </Labelled>
      )}
      {pager}
    </Dialog>
  );
}

export function ClassesFoundPanel({ state }: { state: RegisterState }) {
  const locale = useLocale();
  const { t, print } = locale;
  const { classes } = state.plan;
  const { shown, pager } = usePaging(classes);
  const [edited, setEdited] = useState<PlannedClass | null>(null);

  return (
    <Panel icon="shape-outline" title={t('register.classes.title')} aside={print.money(classes.length)}>
      <FieldRemark hint={t('register.classes.hint')} />
      <View>
        {shown.map(({ row }) => {
          const facts = [
            t('projects.assets', counted(row.rows.length, locale)),
            row.life !== null && t('register.classes.life', inYears(toDecimals(row.life, 2), locale)),
            row.found.length > 1 && t('register.classes.merged', { total: print.money(row.found.length) }),
            !row.isNew && t('register.classes.existing'),
          ].filter(Boolean);
          return (
            <Touchable
              key={row.name}
              aria-label={`${row.name}: ${facts.join(', ')}`}
              onPress={() => setEdited(row)}
              style={[layouts.ruled, layouts.row]}
            >
              <View style={layouts.fill}>
                <AppText>{row.name}</AppText>
                <AppText kind="caption" colour="secondary">
                  {facts.join(' · ')}
                </AppText>
              </View>
              <Icon name="pencil-outline" size="title" />
            </Touchable>
          );
        })}
        {pager}
      </View>
      {edited && <ClassDialog state={state} planned={edited} onDismiss={() => setEdited(null)} />}
    </Panel>
  );
}
