import { useState, type ComponentProps } from 'react';
import { FlatList, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { AppText } from '../layout/AppText';
import { layouts } from '../layout/layouts';
import { RadioRow } from './choices';
import { TextEntry } from './TextEntry';

interface SearchedChoicesProps {
  label: string;
  searchLabel: string;
  noMatch: string;
  /** Scrolls with the rows, so that large text leaves them room. */
  preface?: string;
  rowsFor(search: string): (ComponentProps<typeof RadioRow> & { id: string })[];
}

/** A long list of choices under a search field, to fill a fixed dialog. */
export function SearchedChoices({ label, searchLabel, noMatch, preface, rowsFor }: SearchedChoicesProps) {
  const [search, setSearch] = useState('');
  const rows = rowsFor(search);
  return (
    <>
      <TextEntry label={searchLabel} value={search} onChange={setSearch} autoCapitalize="none" />
      <View style={layouts.fill}>
        {rows.length === 0 ? (
          <AppText colour="secondary" role="status">
            {noMatch}
          </AppText>
        ) : (
          <FlatList
            key={search}
            role="radiogroup"
            aria-label={label}
            data={rows}
            ListHeaderComponent={preface ? <AppText colour="subtitle">{preface}</AppText> : null}
            ListHeaderComponentStyle={{ paddingBottom: SPACE.sm }}
            keyboardShouldPersistTaps="handled"
            renderItem={({ item }) => <RadioRow {...item} />}
          />
        )}
      </View>
    </>
  );
}
