import { DropTarget } from '../../components/feedback/DropTarget';
import { useStack } from '../../context/routes';

export { Fragment as IncomingScope } from 'react';

/** In a browser, an export arrives by being dropped on the library. */
export function IncomingFiles() {
  const stack = useStack();
  return (
    <DropTarget
      takes="export"
      onFile={(source, name) =>
        stack.popTo('Library', { incoming: { name, withSource: (task) => task(source) } })
      }
    />
  );
}
