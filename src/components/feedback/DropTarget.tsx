import type { ReactNode } from 'react';
import type { ByteSource } from '../../documents/byteSource';

export interface DropTargetProps {
  takes: 'export' | 'table' | 'otherTable';
  /** For a dialog, which shows the message itself. A screen's target takes nothing while a dialog is over it. */
  onFault?(message: string): void;
  onFile(source: ByteSource, name: string): void;
}

/** Files are dropped only in a browser. */
export const DropTarget: (props: DropTargetProps) => ReactNode = () => null;
