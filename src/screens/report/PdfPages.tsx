import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { StateView, WaitingView } from '../../components/feedback/StateView';
import { IconButton, layouts } from '../../components/layout';
import { PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';

const ZOOMS = [1, 1.5, 2, 3];
/** A web view too old for pdf.js says nothing at all. */
const DRAWING_TIMEOUT_MS = 20_000;

async function loadViewer() {
  const viewer = await import('../../documents/report/viewerPage');
  return { ...viewer, source: { html: viewer.viewerPage() } };
}

/** Draws a PDF with pdf.js, in a web view that can go nowhere else. It zooms by pinch or by its buttons. */
export function PdfPages({ base64 }: { base64: string }) {
  const { t } = useLocale();
  const webView = useRef<WebView>(null);
  const [viewer, setViewer] = useState<Awaited<ReturnType<typeof loadViewer>>>();
  const [stage, setStage] = useState<'drawing' | 'drawn' | 'failed'>('drawing');
  const [zoom, setZoom] = useState(0);
  const fail = () => setStage('failed');

  useEffect(() => {
    loadViewer().then(setViewer, () => setStage('failed'));
    const timer = setTimeout(
      () => setStage((now) => (now === 'drawing' ? 'failed' : now)),
      DRAWING_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  if (stage === 'failed')
    return (
      <StateView icon="file-pdf-box" title={t('report.previewFailed')} hint={t('report.previewFailedHint')} />
    );
  const waiting = <WaitingView label={t('report.making')} />;
  if (!viewer) return waiting;

  const zoomTo = (level: number) => {
    setZoom(level);
    webView.current?.injectJavaScript(viewer.zoomScript(ZOOMS[level]!));
  };

  return (
    <View style={layouts.fill}>
      <WebView
        ref={webView}
        aria-label={t('report.title')}
        source={viewer.source}
        // An address outside this list would be opened in the browser, so all are listed, and refused below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
        onMessage={({ nativeEvent: { data } }) => {
          if (data !== 'ready') return setStage(data === 'drawn' ? 'drawn' : 'failed');
          for (const script of viewer.feedScripts(base64)) webView.current?.injectJavaScript(script);
        }}
        onError={fail}
        onRenderProcessGone={fail}
        onContentProcessDidTerminate={fail}
        style={styles.pages}
      />
      {stage === 'drawing' ? (
        <View style={StyleSheet.absoluteFill}>{waiting}</View>
      ) : (
        <View style={[layouts.card, styles.zoom]}>
          <IconButton
            icon="magnify-minus-outline"
            label={t('report.zoomOut')}
            disabled={zoom === 0}
            onPress={() => zoomTo(zoom - 1)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t('report.zoomIn')}
            disabled={zoom === ZOOMS.length - 1}
            onPress={() => zoomTo(zoom + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { backgroundColor: PALETTE.page },
  zoom: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg, flexDirection: 'row' },
});
