import { useState } from 'react';
import { View } from 'react-native';
import { Segments } from '../../../components/fields/choices';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, FigureLine, layouts, LinkButton, Panel, usePaging } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import type { Difference } from '../../../documents/tables/register/import/revision';
import { counted } from '../../../locales/names';
import { printValue } from './printValue';
import type { RegisterState } from './useRegister';

function ChangeList({ state: { plan, project } }: { state: RegisterState }) {
  const locale = useLocale();
  const { t } = locale;
  const { shown, pager } = usePaging([...plan.revisions, ...plan.rest]);

  function describe(difference: Difference) {
    const { key, isEdited } = difference;
    const [from, to] = [difference.from, difference.to].map((value) => {
      const named =
        key === 'class' ? [...plan.classes, ...project.classes].find(({ id }) => id === value)?.name : value;
      return (
        printValue(key === 'detail' ? 'title' : key, named, project.currency, locale) ||
        t('register.changes.blank')
      );
    });
    const name =
      key === 'detail'
        ? difference.label
        : key === 'notes'
          ? t('field.notes')
          : t(`register.role.${key === 'title' ? 'description' : key}`);
    return t(isEdited ? 'register.changes.kept' : 'register.changes.field', { name, from: from!, to: to! });
  }

  return (
    <View>
      {shown.map(({ row, index }) => {
        const { tag, title } = 'asset' in row ? row.asset : row.values;
        return (
          <View key={index} accessible style={layouts.ruled}>
            <AppText numberOfLines={2}>{tag ? `${tag} · ${title}` : title}</AppText>
            {'asset' in row ? (
              row.differences.map((difference, i) => (
                <AppText key={i} kind="caption" colour={difference.isEdited ? 'amber' : 'secondary'}>
                  {describe(difference)}
                </AppText>
              ))
            ) : (
              <AppText kind="caption" colour="secondary">
                {t('register.changes.noMatch', { line: String(row.line) })}
              </AppText>
            )}
          </View>
        );
      })}
      {pager}
    </View>
  );
}

/** What a register would add to and change in a project that already has assets. */
export function ChangesPanel({ state }: { state: RegisterState }) {
  const locale = useLocale();
  const { t, print } = locale;
  const [isOpen, setOpen] = useState(false);
  const { rest, addsRest, revisions, addedCount, changedCount, matchedCount, absentCount } = state.plan;
  const keptCount = revisions.filter(({ differences }) =>
    differences.some(({ isEdited }) => isEdited),
  ).length;

  return (
    <Panel icon="compare-horizontal" title={t('register.changes.title')}>
      {rest.length > 0 && (
        <>
          <AppText>{t('register.changes.question', counted(rest.length, locale))}</AppText>
          <Segments
            label={t('table.answer')}
            options={[true, false]}
            value={state.decisions.addsRest ?? addsRest}
            nameOf={(adds) => t(adds ? 'register.changes.add' : 'register.changes.leaveOut')}
            onChange={(adds) => state.decide({ addsRest: adds })}
          />
        </>
      )}
      <View>
        <FigureLine label={t('register.changes.added')} figure={print.money(addedCount)} />
        <FigureLine label={t('register.changes.changed')} figure={print.money(changedCount)} />
        <FigureLine
          label={t('register.changes.unchanged')}
          figure={print.money(matchedCount - changedCount)}
        />
        {absentCount > 0 && (
          <FigureLine
            label={t('register.changes.absent')}
            figure={print.money(absentCount)}
            remark={t('register.changes.absentHint')}
          />
        )}
      </View>
      {keptCount > 0 && <FieldRemark hint={t('register.changes.edited', counted(keptCount, locale))} />}
      {revisions.length + rest.length > 0 && (
        <LinkButton
          icon={isOpen ? 'chevron-up' : 'chevron-down'}
          label={t(isOpen ? 'register.changes.hide' : 'register.changes.show')}
          onPress={() => setOpen(!isOpen)}
        />
      )}
      {isOpen && <ChangeList state={state} />}
    </Panel>
  );
}
