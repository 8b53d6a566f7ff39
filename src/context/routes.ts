import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MethodId } from '../core/methods';
import type { Valuation } from '../core/valuation';
import type { ByteSource } from '../documents/byteSource';
import type { WalkView } from '../core/visit/walk';
import type { CellGrid } from '../documents/tables/grid/grid';
import type { FollowCopy } from '../services/pickFile';

/** The field that a screen is to show, and its comparable or cost line, counted from 1. */
type SoughtField = { field?: string; row?: number };

/** The record that a screen shows. */
type OfRecord = { id: string };

/** A file that another app, or a drop, has handed over. */
export interface IncomingFile {
  name: string;
  /** Runs a task on its bytes. Gives null when its copying was given up. */
  withSource<Result>(
    task: (source: ByteSource) => Promise<Result>,
    follow?: FollowCopy,
  ): Promise<Result | null>;
  /** Called once, when it has been imported or turned down. */
  release?(): void;
}

export type Routes = {
  Library: { incoming?: IncomingFile } | undefined;
  /** `recovered` holds the addresses of pictures that arrived while the app was not running. */
  Asset: OfRecord & { recovered?: string[] } & SoughtField;
  Photo: OfRecord & { index: number };
  Methods: OfRecord;
  Method: OfRecord & { method: MethodId } & SoughtField;
  TablePreview: OfRecord & { grids: CellGrid[]; needsUsage: boolean };
  Results: OfRecord & SoughtField;
  Report: OfRecord;
  Project: OfRecord & SoughtField;
  /** A null class is the assets that have none. */
  ProjectAssets: OfRecord & {
    search?: string;
    classId?: string | null;
    show?: 'unchecked' | 'attention';
    isAdding?: boolean;
  };
  /** `resumed` is where the walk was when the app was killed behind the camera. */
  Visit: OfRecord & { resumed?: { view: WalkView; assetId: string }; recovered?: string[] };
  NewAsset: OfRecord & { classId: string | null };
  BulkEdit: OfRecord & { assetIds: string[] };
  MoveIn: OfRecord & { classId: string | null };
  MovePreview: Routes['MoveIn'] & { valuations: Valuation[] };
  ProjectClass: OfRecord & { classId: string } & SoughtField;
  ProjectIndices: OfRecord & SoughtField;
  /** Without a series it starts one, for the class if one is named. */
  ProjectSeries: OfRecord & { seriesId?: string; classId?: string } & SoughtField;
  SeriesPreview: OfRecord & { seriesId: string; classId?: string; grids: CellGrid[] };
  RegisterPreview: OfRecord & { grids: CellGrid[] };
  ProjectResults: OfRecord & SoughtField;
  ProjectReport: OfRecord;
  Settings: undefined;
};

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useRouteId = () => (useRoute().params as OfRecord).id;

export const useSoughtField = (): SoughtField => useRoute().params ?? {};

export const useStack = () => useNavigation<NativeStackNavigationProp<Routes>>();
