import { PALETTE } from '../../constants/tokens';
import pdfjs from './pdfjs.generated.json';

/** A multiple of four, so that each piece decodes by itself. */
const PIECE_LENGTH = 256 * 1024;

/** Runs in the web view. Only pages near the screen are drawn, since each canvas takes about 8 MB. */
const VIEWER_SCRIPT = `
const CANVAS_WIDTH = 1240;
const tell = (message) => window.ReactNativeWebView.postMessage(message);
const pages = document.querySelector('main');
const pieces = [];
const bytesOf = (binary) => new Uint8Array(binary.length).map((_, i) => binary.charCodeAt(i));

const run = (packed) => new Promise((resolve) => {
  window.onRun = resolve;
  const textContent = new TextDecoder().decode(fflate.gunzipSync(bytesOf(atob(packed)))) + '\\n;onRun();';
  document.head.append(Object.assign(document.createElement('script'), { type: 'module', textContent }));
});

async function draw(frame, page) {
  const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
  const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
  frame.append(canvas);
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
}

async function open() {
  const data = bytesOf(pieces.splice(0).join(''));
  const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false, useWasm: false }).promise;
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const { width, height } = page.getViewport({ scale: 1 });
    const frame = pages.appendChild(document.createElement('div'));
    frame.style.aspectRatio = width / height;
    new IntersectionObserver((entries) => {
      if (!entries.pop().isIntersecting) frame.replaceChildren();
      else if (!frame.firstChild) draw(frame, page).then(() => tell('drawn'), () => tell('failed'));
    }, { rootMargin: '50%' }).observe(frame);
  }
}

window.viewer = {
  add: (piece) => pieces.push(atob(piece)),
  open: () => open().catch(() => tell('failed')),
  zoom(scale) {
    const middle = (scrollY + innerHeight / 2) / pages.offsetHeight;
    pages.style.width = 100 * scale + '%';
    scrollTo((pages.offsetWidth - innerWidth) / 2, middle * pages.offsetHeight - innerHeight / 2);
  },
};
run('${pdfjs.worker}')
  .then(() => run('${pdfjs.library}'))
  .then(() => tell('ready'), () => tell('failed'));
`;

/**
 * A page that shows a PDF with no request, since Android's web view cannot show one by itself. It posts
 * "ready", and then "drawn" or "failed". With its worker loaded in the page, pdf.js starts no other.
 */
export const viewerPage = (): string => `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5">
<style>
  body { margin: 0; background: ${PALETTE.page}; }
  main { box-sizing: border-box; display: grid; gap: 12px; padding: 12px; }
  main div { background: ${PALETTE.surface}; box-shadow: 0 1px 3px ${PALETTE.shadow}; }
  canvas { display: block; width: 100%; }
</style>
<main></main>
<script>${pdfjs.fflate}</script>
<script type="module">${VIEWER_SCRIPT}</script>`;

/** The scripts that hand a PDF to that page. Each ends in true, as a web view's injected scripts must. */
export function feedScripts(base64: string): string[] {
  const pieces = Array.from({ length: Math.ceil(base64.length / PIECE_LENGTH) }, (_, i) =>
    base64.slice(i * PIECE_LENGTH, (i + 1) * PIECE_LENGTH),
  );
  return [...pieces.map((piece) => `viewer.add('${piece}'); true`), 'viewer.open(); true'];
}

export const zoomScript = (scale: number): string => `viewer.zoom(${scale}); true`;
