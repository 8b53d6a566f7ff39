import { useState } from 'react';
import type { IncomingFile } from '../../context/routes';
import { useLocale, useSettings } from '../../context/settings';
import { unsavedRecord } from '../../context/unsavedRecord';
import { useWorkspace } from '../../context/workspace';
import { differingSettings, type Settings } from '../../core/settings';
import type { ByteSource } from '../../documents/byteSource';
import { counted } from '../../locales/names';
import type { OutgoingFile } from '../../services/outgoing';
import { withPickedFile, type FollowCopy } from '../../services/pickFile';
import { exportToOutbox } from '../../services/transfer/exportToOutbox';
import { LinkButton } from '../layout/buttons';
import { Dialog } from './Dialog';
import { SettingsOffer } from './SettingsOffer';
import { useToast } from './toasts';
import { useLongJob } from './useLongJob';
import { useMergeQuestion } from './useMergeQuestion';
import { useShare } from './useShare';
import { useTask } from './useTask';

type Shown = {
  title: string;
  text: string;
  parts?: OutgoingFile[];
  sharePart?(part: OutgoingFile): Promise<void>;
};

const IMPORT_COUNTS = ['merged', 'projects', 'imported', 'copies', 'skipped', 'awaited'] as const;

/** Export and import, with the dialog that shows their progress and their outcome, and any merge to be decided. */
export function useTransfer(onExported?: () => void) {
  const locale = useLocale();
  const { t } = locale;
  const workspace = useWorkspace();
  const { library, editor, projectKind } = workspace;
  const { settings } = useSettings();
  const toast = useToast();
  const share = useShare();
  const { runAs, isBusy } = useTask();
  const { withProgress, dialog: progress } = useLongJob();
  const { question, ask } = useMergeQuestion();
  const [shown, setShown] = useState<Shown | null>(null);
  const [offered, setOffered] = useState<Settings | null>(null);

  /** Without ids, the whole library with Settings. */
  const exportValuations = (name: string, ids?: string[], { withoutPhotos = false } = {}) =>
    runAs(`export ${name} ${ids?.join()}`, async () => {
      const outcome = await withProgress(
        t('transfer.exporting'),
        t('transfer.exportFailed'),
        async (checkpoint) => {
          const unsaved = await unsavedRecord(workspace);
          if (unsaved) await library.makeRoomForExport();
          const wanted = ids ?? [...new Set((await library.ids()).concat(unsaved?.id ?? []))];
          const nameOfPart = (number: number) =>
            number > 1 ? `${name} ${t('transfer.part', { number: String(number) })}` : name;
          const extras = { unsaved, withoutPhotos, settings: ids ? undefined : settings };
          return { wanted, ...(await exportToOutbox(library, wanted, nameOfPart, checkpoint, extras)) };
        },
      );
      if (!outcome) return;
      const { wanted, parts, photosLeftOut } = outcome;
      const unshared = new Set(parts);
      async function sharePart(part: OutgoingFile) {
        await share(part);
        if (!unshared.delete(part) || unshared.size > 0 || withoutPhotos) return;
        await library.noteExported(wanted);
        onExported?.();
      }
      const leftOut = photosLeftOut > 0 ? t('transfer.photosLeftOut', { count: photosLeftOut }) : '';
      if (parts.length > 1)
        return setShown({
          title: t('transfer.partsTitle'),
          text: `${t('transfer.partsHint')} ${leftOut}`,
          parts,
          sharePart,
        });
      if (leftOut) setShown({ title: t('library.export'), text: leftOut });
      await sharePart(parts[0]!);
    });

  const importSource = (source: ByteSource) =>
    withProgress(t('transfer.importing'), t('transfer.importFailed'), async (checkpoint, cancel) => {
      await editor.close(projectKind);
      return (await loadImporter()).importFile(library, source, locale.language, checkpoint, (offer) =>
        ask(offer, cancel),
      );
    });

  const followCopy: FollowCopy = (copying) =>
    withProgress(t('opening.copying'), t('opening.failed'), copying);

  /** Without a file, the user picks one. */
  const importValuations = (onImported: () => void, file?: IncomingFile) =>
    runAs('import', async () => {
      const outcome = await (file
        ? file.withSource(importSource, followCopy).finally(() => file.release?.())
        : withPickedFile(importSource, followCopy));
      if (!outcome) return;
      onImported();
      const say = (key: (typeof IMPORT_COUNTS)[number]) =>
        t(`transfer.${key}`, counted(outcome[key], locale));
      toast(
        IMPORT_COUNTS.filter((key) => outcome[key] > 0)
          .map(say)
          .join(' ') || say('imported'),
      );
      if (outcome.settings && differingSettings(outcome.settings, settings).length > 0)
        setOffered(outcome.settings);
    });

  const dialog = offered ? (
    <SettingsOffer offered={offered} onDismiss={() => setOffered(null)} />
  ) : (
    (progress ??
    (shown && (
      <Dialog
        title={shown.title}
        text={shown.text}
        dismissLabel={t('action.close')}
        onDismiss={() => setShown(null)}
      >
        {shown.parts?.map((part) => (
          <LinkButton
            key={part.name}
            icon="share-variant"
            label={part.name}
            onPress={() => runAs(`share ${part.name}`, async () => shown.sharePart?.(part))}
          />
        ))}
      </Dialog>
    )))
  );

  return { exportValuations, importValuations, isBusy, question, dialog };
}

const loadImporter = () => import('../../services/transfer/importFile');
