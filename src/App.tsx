import { DefaultTheme, NavigationContainer, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { AppState, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogScope } from './components/feedback/Dialog';
import { StateView, WaitingView } from './components/feedback/StateView';
import { ToastScope } from './components/feedback/toasts';
import { JobScope } from './components/feedback/useLongJob';
import { drawIcon } from './components/layout/Icon';
import { TapGuard } from './components/layout/TapGuard';
import { useBrowserBack } from './components/layout/useBrowserBack';
import { paperTheme } from './components/paperTheme';
import { PreviewDrop } from './components/tables/PreviewDrop';
import { PALETTE } from './constants/tokens';
import { useStack, type Routes } from './context/routes';
import { SettingsScope, useLocale } from './context/settings';
import { sharedWorkspace } from './context/sharedWorkspace';
import { useWorkspace, WorkspaceContext, type Workspace } from './context/workspace';
import { describeError } from './locales/describeError';
import { AssetScreen } from './screens/asset/AssetScreen';
import { PhotoViewerScreen } from './screens/asset/PhotoViewerScreen';
import { LibraryScreen } from './screens/library/LibraryScreen';
import { MethodScreen } from './screens/methods/MethodScreen';
import { SelectionScreen } from './screens/methods/SelectionScreen';
import { TablePreviewScreen } from './screens/methods/table/TablePreviewScreen';
import { IncomingFiles, IncomingScope } from './screens/opening/IncomingFiles';
import { AssetsScreen } from './screens/project/assets/AssetsScreen';
import { BulkEditScreen } from './screens/project/assets/BulkEditScreen';
import { MoveInScreen } from './screens/project/assets/MoveInScreen';
import { MovePreviewScreen } from './screens/project/assets/MovePreviewScreen';
import { NewAssetScreen } from './screens/project/assets/NewAssetScreen';
import { ClassScreen } from './screens/project/classes/ClassScreen';
import { IndicesScreen } from './screens/project/indices/IndicesScreen';
import { SeriesPreviewScreen } from './screens/project/indices/SeriesPreviewScreen';
import { SeriesScreen } from './screens/project/indices/SeriesScreen';
import { ProjectScreen } from './screens/project/overview/ProjectScreen';
import { RegisterScreen } from './screens/project/register/RegisterScreen';
import { ProjectResultsScreen } from './screens/project/results/ProjectResultsScreen';
import { VisitScreen } from './screens/project/visit/VisitScreen';
import { ProjectReportScreen } from './screens/report/ProjectReportScreen';
import { ReportScreen } from './screens/report/ReportScreen';
import { ResultsScreen } from './screens/results/ResultsScreen';
import { SettingsScreen } from './screens/settings/SettingsScreen';

const Pages = createNativeStackNavigator<Routes>();
const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTE.page } };
const PAPER_SETTINGS = { icon: drawIcon };

/** A browser's Back closes each screen in turn, and leaves the app only from the library. */
function BackStep({ children }: { children: ReactNode }) {
  useBrowserBack(useStack().goBack, useRoute().name !== 'Library');
  return children;
}

/** What takes a file that arrives from outside, on the screens that have a use for one. */
const FILE_TAKERS: Partial<Record<keyof Routes, ComponentType>> = {
  Library: IncomingFiles,
  TablePreview: PreviewDrop,
  RegisterPreview: PreviewDrop,
  SeriesPreview: PreviewDrop,
};

function FileTaker({ screen }: { screen: keyof Routes }) {
  const Taker = FILE_TAKERS[screen];
  return Taker && <Taker />;
}

function Screens() {
  const { editor } = useWorkspace();
  useEffect(() => {
    const subscription = AppState.addEventListener('change', editor.flush);
    return () => subscription.remove();
  }, [editor]);

  return (
    <NavigationContainer
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onStateChange={editor.flush}
    >
      <Pages.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, route }) => (
          <BackStep>
            {children}
            <FileTaker screen={route.name} />
          </BackStep>
        )}
      >
        <Pages.Screen name="Library" component={LibraryScreen} />
        <Pages.Screen name="Asset" component={AssetScreen} />
        <Pages.Screen name="Photo" component={PhotoViewerScreen} options={{ animation: 'fade' }} />
        <Pages.Screen name="Methods" component={SelectionScreen} />
        <Pages.Screen name="Method" component={MethodScreen} />
        <Pages.Screen name="TablePreview" component={TablePreviewScreen} />
        <Pages.Screen name="Results" component={ResultsScreen} />
        <Pages.Screen name="Report" component={ReportScreen} />
        <Pages.Screen name="Project" component={ProjectScreen} />
        <Pages.Screen name="ProjectAssets" component={AssetsScreen} />
        <Pages.Screen name="Visit" component={VisitScreen} />
        <Pages.Screen name="NewAsset" component={NewAssetScreen} />
        <Pages.Screen name="BulkEdit" component={BulkEditScreen} />
        <Pages.Screen name="MoveIn" component={MoveInScreen} />
        <Pages.Screen name="MovePreview" component={MovePreviewScreen} />
        <Pages.Screen name="ProjectClass" component={ClassScreen} />
        <Pages.Screen name="ProjectIndices" component={IndicesScreen} />
        <Pages.Screen name="ProjectSeries" component={SeriesScreen} />
        <Pages.Screen name="SeriesPreview" component={SeriesPreviewScreen} />
        <Pages.Screen name="RegisterPreview" component={RegisterScreen} />
        <Pages.Screen name="ProjectResults" component={ProjectResultsScreen} />
        <Pages.Screen name="ProjectReport" component={ProjectReportScreen} />
        <Pages.Screen name="Settings" component={SettingsScreen} />
      </Pages.Navigator>
    </NavigationContainer>
  );
}

/** The open record lives outside the screens, so it survives their crash and is saved as ever. */
function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useLocale();
  return (
    <StateView
      title={t('app.crashed')}
      hint={t('app.crashedHint')}
      action={{ label: t('app.backToLibrary'), onPress: resetErrorBoundary }}
    />
  );
}

function Opening() {
  const locale = useLocale();
  const { t } = locale;
  const [opened, setOpened] = useState<{ workspace?: Workspace; error?: unknown }>();
  useEffect(() => {
    if (!opened)
      sharedWorkspace().then(
        (workspace) => setOpened({ workspace }),
        (error: unknown) => setOpened({ error }),
      );
  }, [opened]);

  if (!opened) return <WaitingView label={t('app.loading')} />;
  if (!opened.workspace) {
    const retry = { label: t('action.retry'), onPress: () => setOpened(undefined) };
    return (
      <StateView title={t('app.cannotStart')} hint={describeError(opened.error, locale)} action={retry} />
    );
  }
  return (
    <WorkspaceContext value={opened.workspace}>
      <ErrorBoundary FallbackComponent={Crashed} onError={opened.workspace.editor.flush}>
        <ToastScope>
          <DialogScope>
            <JobScope>
              <Screens />
            </JobScope>
          </DialogScope>
        </ToastScope>
      </ErrorBoundary>
    </WorkspaceContext>
  );
}

export function Peritia() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <SettingsScope>
          <TapGuard>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <IncomingScope>
                <Opening />
              </IncomingScope>
            </PaperProvider>
          </TapGuard>
        </SettingsScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: PALETTE.page } });
