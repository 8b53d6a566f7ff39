import { WaitingView } from '../../../components/feedback/StateView';
import { Shell } from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { ReadingBar } from './ReadingBar';
import { RegisterPreview } from './RegisterPreview';
import { useRegisterReading } from './useRegister';

/** Reads the client's register, and then previews it. */
export function RegisterScreen({ navigation, route }: RouteProps<'RegisterPreview'>) {
  const { t } = useLocale();
  const register = useRegisterReading(route.params.grids);
  const { done, progress, project } = register;
  if (done) return <RegisterPreview register={{ ...register, done }} />;
  return (
    <Shell
      isFixed
      title={t('register.title')}
      subtitle={project.title}
      bar={progress !== null && <ReadingBar progress={progress} onCancel={navigation.goBack} />}
    >
      <WaitingView label={t('register.sorting')} />
    </Shell>
  );
}
