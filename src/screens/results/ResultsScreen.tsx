import { useRef } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  HomeButton,
  layouts,
  Shell,
  useScreenWidth,
  type ShellHandle,
} from '../../components/layout';
import { useLocale } from '../../context/settings';
import { useOpenValuation } from '../../context/workspace';
import { ListButton } from '../asset/member/ListButton';
import { MemberActions } from '../asset/member/MemberActions';
import { ResultCards } from './ResultCards';
import { useConclusion } from './useConclusion';

function SingleResults({ title }: { title: string }) {
  const { t } = useLocale();
  const { isWide } = useScreenWidth();
  const shell = useRef<ShellHandle>(null);
  const awaited = useRef<View>(null);
  const { save, showReport, shareWorkbook, dialog } = useConclusion(() =>
    shell.current?.reveal(awaited.current),
  );
  const saveButton = (
    <ActionButton filled colour="green" icon="check-circle" label={t('action.save')} onPress={save} />
  );

  return (
    <Shell
      ref={shell}
      title={t('results.title')}
      subtitle={title}
      actions={<HomeButton />}
      bar={
        <>
          <View style={layouts.wrap}>
            <ActionButton icon="file-pdf-box" label={t('results.pdf')} onPress={showReport} />
            <ActionButton icon="file-excel-outline" label={t('results.excel')} onPress={shareWorkbook} />
            {isWide && saveButton}
          </View>
          {!isWide && <View style={layouts.wrap}>{saveButton}</View>}
        </>
      }
    >
      <ResultCards awaitedRef={awaited} />
      {dialog}
    </Shell>
  );
}

/** It is the project that is completed, signed and reported on. */
function AssetResults({ title, projectId }: { title: string; projectId: string }) {
  const { t } = useLocale();
  return (
    <Shell
      title={t('results.title')}
      subtitle={title}
      actions={<ListButton projectId={projectId} />}
      bar={<MemberActions projectId={projectId} />}
    >
      <ResultCards />
    </Shell>
  );
}

export function ResultsScreen() {
  const { title, projectId } = useOpenValuation();
  return projectId ? <AssetResults title={title} projectId={projectId} /> : <SingleResults title={title} />;
}
