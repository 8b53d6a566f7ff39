import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MethodId } from '../core/choices';
import type { TableSheet } from '../documents/tables/table';

export type Routes = {
  Library: undefined;
  /** `recovered` holds the addresses of pictures that arrived while the app was not running. */
  Asset: { recovered?: string[]; showFaults?: boolean } | undefined;
  Photo: { index: number };
  Methods: undefined;
  Method: { method: MethodId };
  TablePreview: { sheets: TableSheet[] };
  Results: undefined;
  Report: undefined;
  Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
