import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Notice } from '../../components/feedback/Notice';
import { StateView } from '../../components/feedback/StateView';
import { ActionButton, layouts, Shell, type ButtonSpec } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { describeError } from '../../locales/describeError';
import { Making } from './Making';
import type { Report } from './useReport';

interface ReportFrameProps {
  report: Report<unknown>;
  action: ButtonSpec;
  /** The preview, once there is one. */
  children: ReactNode;
}

/** The Report preview screen around each platform's own way of showing the report. */
export function ReportFrame({
  report: { title, shown, photosLeftOut, progress, failure, retry },
  action,
  children,
}: ReportFrameProps) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Shell
      isFixed
      title={t('report.preview')}
      subtitle={title}
      bar={
        <View style={layouts.wrap}>
          <ActionButton filled {...action} disabled={!shown} />
        </View>
      }
    >
      {photosLeftOut ? <Notice text={t('transfer.photosLeftOut', { count: photosLeftOut })} /> : null}
      {failure && (
        <StateView
          title={t('report.failed')}
          hint={describeError(failure.error, locale)}
          action={{ label: t('action.retry'), onPress: retry }}
        />
      )}
      {!failure && (shown ? children : <Making progress={progress} />)}
    </Shell>
  );
}
