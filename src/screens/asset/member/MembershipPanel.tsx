import { Dialog } from '../../../components/feedback/Dialog';
import { PickerField } from '../../../components/fields/choices';
import { FieldEntry } from '../../../components/fields/FieldEntry';
import { SearchedChoices } from '../../../components/fields/SearchedChoices';
import type { Form } from '../../../components/fields/useFields';
import { Pair, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { MEMBERSHIP_FIELDS } from '../../../core/fields/membership';
import type { AssetClass } from '../../../core/projects/project';
import { holdsEveryWord } from '../../../core/text';
import { className } from '../../../locales/describeProject';

const { tag, quantity, classId, sighting, exclusionReason, inRegister, bookValue } = MEMBERSHIP_FIELDS;

function ClassChoice({ form, classes }: { form: Form; classes: AssetClass[] }) {
  const locale = useLocale();
  const { t } = locale;
  const { ref, label, value, onChange } = form.wire(classId);
  const chosen = classes.find(({ id }) => id === value) ?? null;
  return (
    <PickerField ref={ref} label={label} chosen={className(chosen, locale)}>
      {(close) => (
        <Dialog title={label} onDismiss={close} isFixed>
          <SearchedChoices
            label={label}
            searchLabel={t('member.searchClasses')}
            noMatch={t('member.noClassMatches')}
            rowsFor={(search) =>
              [...classes, null]
                .map((one) => ({
                  id: one?.id ?? '',
                  name: className(one, locale),
                  isOn: one === chosen,
                  onPress() {
                    close();
                    onChange(one?.id ?? null);
                  },
                }))
                .filter(({ name }) => holdsEveryWord(name, search))
            }
          />
        </Dialog>
      )}
    </PickerField>
  );
}

export function MembershipPanel({ form, classes }: { form: Form; classes: AssetClass[] }) {
  const { t } = useLocale();
  return (
    <Panel icon="tag-outline" title={t('member.title')}>
      <Pair least={155}>
        <FieldEntry {...form.wire(tag)} autoCapitalize="characters" />
        <FieldEntry {...form.wire(quantity)} placeholder="1" />
      </Pair>
      <Pair least={155}>
        <ClassChoice form={form} classes={classes} />
        <FieldEntry {...form.wire(sighting)} />
      </Pair>
      {form.wire(sighting).value === 'excluded' && (
        <FieldEntry
          {...form.wire(exclusionReason)}
          label={t('member.whyExcluded')}
          isRequired
          error={form.wire(exclusionReason).value.trim() ? undefined : t('beneath.missing')}
        />
      )}
      <FieldEntry {...form.wire(inRegister)} />
      <FieldEntry {...form.wire(bookValue)} hint={t('member.bookValue')} />
    </Panel>
  );
}
