import { useLocale } from '../../context/preferences';
import { TextEntry, type TextEntryProps } from './TextEntry';

/** Three capital letters. */
export function CurrencyEntry({ onChange, ...entry }: Omit<TextEntryProps, 'label'>) {
  const { t } = useLocale();
  return (
    <TextEntry
      {...entry}
      label={t('field.currency')}
      autoCapitalize="characters"
      onChange={(text) =>
        onChange(
          text
            .toUpperCase()
            .replace(/[^A-Z]/g, '')
            .slice(0, 3),
        )
      }
    />
  );
}
