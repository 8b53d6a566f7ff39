import { Fragment } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, Columns, layouts, LinkButton, Shell } from '../../components/layout';
import type { RouteProps } from '../../context/routes';
import { useLocale } from '../../context/settings';
import { useEdit, useOpenValuation } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import { withSelected } from '../../core/edits';
import { METHOD_IDS, METHODS } from '../../core/methods';
import type { Method } from '../../core/methods/method';
import { MethodRow } from './MethodRow';

export function SelectionScreen({ navigation }: RouteProps<'Methods'>) {
  const { t } = useLocale();
  const valuation = useOpenValuation();
  const edit = useEdit();
  const { results, selected } = appraise(valuation);
  const waiting = METHOD_IDS.filter((method) => results[method].value !== null && !selected.includes(method));

  const group = (name: Method['group']) => (
    <Fragment key={name}>
      <AppText kind="section" role="heading" aria-level={2}>
        {t(`methods.group.${name}`)}
      </AppText>
      {METHOD_IDS.filter((id) => METHODS[id].group === name).map((method) => (
        <MethodRow key={method} method={method} valuation={valuation} />
      ))}
    </Fragment>
  );

  return (
    <Shell
      title={t('methods.title')}
      subtitle={valuation.title}
      bar={
        <>
          <View style={layouts.spread}>
            <AppText kind="cardTitle" role="status">
              {t('methods.selected', { number: String(selected.length), total: String(METHOD_IDS.length) })}
            </AppText>
            {waiting.length > 0 && (
              <LinkButton
                icon="check-all"
                label={t('methods.tickReady')}
                onPress={() => edit((open) => withSelected(open, waiting, true))}
              />
            )}
          </View>
          <View style={layouts.wrap}>
            <ActionButton
              filled
              icon="arrow-right"
              label={t('results.title')}
              onPress={() => navigation.navigate('Results', { id: valuation.id })}
            />
          </View>
        </>
      }
    >
      {valuation.projectId !== null && !valuation.adopted && (
        <AppText colour="subtitle">
          {t(selected.length === 0 ? 'member.byClass' : 'member.byMethods')}
        </AppText>
      )}
      <Columns first={[group('market'), group('depreciation')]} second={group('cost')} />
    </Shell>
  );
}
