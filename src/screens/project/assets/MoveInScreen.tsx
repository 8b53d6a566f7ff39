import { useState } from 'react';
import { View } from 'react-native';
import { StateView, WaitingView } from '../../../components/feedback/StateView';
import { useTask } from '../../../components/feedback/useTask';
import { ActionButton, AppText, layouts, Shell } from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject, useWorkspace } from '../../../context/workspace';
import { describeError } from '../../../locales/describeError';
import { titleOf } from '../../../locales/names';
import { useLibraryList } from '../../library/useLibraryList';
import { ListRow } from './ListRow';
import { RowList } from './RowList';

/** Picks the library's single valuations that are to join the project. */
export function MoveInScreen({ navigation, route: { params } }: RouteProps<'MoveIn'>) {
  const locale = useLocale();
  const { t, print } = locale;
  const { library } = useWorkspace();
  const project = useOpenProject();
  const { search, setSearch, listing, failure, refresh, loadMore } = useLibraryList('valuation');
  const { run } = useTask();
  const [ticked, setTicked] = useState<string[]>([]);
  const singles = listing?.entries.filter((entry) => entry.kind === 'valuation') ?? [];
  const review = () =>
    run(async () =>
      navigation.navigate('MovePreview', { ...params, valuations: await library.getMany(ticked) }),
    );

  function choices() {
    if (failure) {
      const retry = { label: t('action.retry'), onPress: refresh };
      return (
        <StateView
          title={t('library.cannotList')}
          hint={describeError(failure.error, locale)}
          action={retry}
        />
      );
    }
    if (!listing) return <WaitingView label={t('app.loading')} />;
    return (
      <RowList
        searchBar={{ label: t('library.search'), search, onSearch: setSearch }}
        rows={singles}
        view={listing.search}
        onEndReached={loadMore}
        ListEmptyComponent={
          listing.search === '' ? (
            <StateView icon="bookshelf" title={t('moveIn.empty')} hint={t('moveIn.emptyHint')} />
          ) : (
            <StateView icon="magnify" title={t('library.noMatch')} hint={t('library.noMatchHint')} />
          )
        }
        drawRow={(entry, place) => (
          <ListRow
            {...place}
            name={titleOf(entry, locale)}
            detail={`${t(`status.${entry.status}`)} · ${locale.shortDate(entry.valuationDate)}`}
            isTicked={ticked.includes(entry.id)}
            onTick={(isTicked) =>
              setTicked((ids) => (isTicked ? [...ids, entry.id] : ids.filter((id) => id !== entry.id)))
            }
          >
            {entry.finalValue !== null && (
              <AppText kind="strong" colour="green" isFigure>
                {`${entry.currency} ${print.money(entry.finalValue)}`}
              </AppText>
            )}
          </ListRow>
        )}
      />
    );
  }

  return (
    <Shell
      isFixed
      title={t('moveIn.title')}
      subtitle={project.title}
      bar={
        <View style={layouts.wrap}>
          <ActionButton
            filled
            icon="arrow-right"
            label={
              ticked.length > 0
                ? t('moveIn.reviewCount', { total: print.money(ticked.length) })
                : t('moveIn.review')
            }
            disabled={ticked.length === 0}
            onPress={review}
          />
        </View>
      }
    >
      {choices()}
    </Shell>
  );
}
