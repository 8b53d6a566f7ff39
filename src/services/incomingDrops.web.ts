const carries = ({ dataTransfer }: DragEvent, type: string) => dataTransfer?.types.includes(type) ?? false;

/** Left to itself, a browser shows a dropped file or link in place of the app. */
function refuse(event: DragEvent) {
  const isOnField = ['INPUT', 'TEXTAREA'].includes((event.target as Element).tagName);
  if (!carries(event, 'Files') && (isOnField || !carries(event, 'text/uri-list'))) return;
  event.preventDefault();
  event.dataTransfer!.dropEffect = 'none';
}

function refuseDropsOn(page: Document | null) {
  page?.addEventListener('dragover', refuse, true);
  page?.addEventListener('drop', refuse, true);
}

refuseDropsOn(document);
// A report is shown in a frame, whose events do not reach this page.
document.addEventListener(
  'load',
  ({ target }) => target instanceof HTMLIFrameElement && refuseDropsOn(target.contentDocument),
  true,
);

export type Dropped = File | 'several' | 'folder';

function droppedIn({ files, items }: DataTransfer): Dropped | undefined {
  if (files.length > 1) return 'several';
  return Array.from(items).some((item) => item.webkitGetAsEntry()?.isDirectory) ? 'folder' : files[0];
}

interface DropWatcher {
  isReady(): boolean;
  onHover(isOver: boolean): void;
  onDrop(dropped: Dropped): void;
}

/** Takes files dropped anywhere in the window. Returns the way to stop. */
export function watchDrops({ isReady, onHover, onDrop }: DropWatcher): () => void {
  const watch = new AbortController();
  const on = (type: 'dragenter' | 'dragover' | 'dragleave' | 'drop', handle: (event: DragEvent) => void) =>
    addEventListener(type, (event) => carries(event, 'Files') && handle(event), { signal: watch.signal });

  // Within the window, the next element is entered before the last one is left.
  let entered: EventTarget | null = null;
  function hover(event: DragEvent) {
    entered = event.target;
    onHover(isReady());
    event.preventDefault();
    if (isReady()) event.dataTransfer!.dropEffect = 'copy';
  }
  on('dragenter', hover);
  on('dragover', hover);
  on('dragleave', ({ target }) => target === entered && onHover(false));
  // No pointer moves during a drag, so this ends one whose last element was removed under it.
  addEventListener('pointermove', () => onHover(false), { signal: watch.signal });
  on('drop', ({ dataTransfer }) => {
    onHover(false);
    const dropped = droppedIn(dataTransfer!);
    if (dropped && isReady()) onDrop(dropped);
  });
  return () => {
    watch.abort();
    onHover(false);
  };
}
