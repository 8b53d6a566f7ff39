import { CommonActions } from '@react-navigation/native';
import { useRouteId, useStack, type Routes } from '../../../context/routes';

const WAY_FROM: Partial<Record<keyof Routes, (keyof Routes)[]>> = {
  Library: ['Project', 'ProjectAssets'],
  ProjectAssets: [],
};

/** Closes all of an asset's screens and shows its project's list: the one that it came from, with its filters, or else a new one. */
export function useBackToList(projectId: string): () => void {
  const stack = useStack();
  const id = useRouteId();
  return () =>
    stack.dispatch((state) => {
      const kept = [...state.routes];
      while ((kept.at(-1)!.params as Routes['Asset'] | undefined)?.id === id) kept.pop();
      const lacking = WAY_FROM[kept.at(-1)!.name] ?? ['ProjectAssets'];
      const routes = [...kept, ...lacking.map((name) => ({ name, params: { id: projectId } }))];
      return CommonActions.reset({ index: routes.length - 1, routes: routes as never });
    });
}
