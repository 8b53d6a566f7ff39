import type { ReactNode } from 'react';
import type { ByteSource } from '../../documents/byteSource';

export interface DropTargetProps {
  takes: 'export' | 'table' | 'otherTable';
  /** A screen's target takes nothing while a dialog is over it; a dialog's own does. */
  isOfDialog?: boolean;
  onFile(source: ByteSource, name: string): void;
}

/** Files are dropped only in a browser. */
export const DropTarget: (props: DropTargetProps) => ReactNode = () => null;
