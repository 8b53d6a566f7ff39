import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { ICON_SIZE, PALETTE, type Colour } from '../../constants/tokens';
import type { AssetType } from '../../core/fields/asset';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ASSET_ICONS: Record<AssetType, IconName> = {
  vehicle: 'car-pickup',
  machine: 'excavator',
  equipment: 'engine',
};

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  colour?: Colour;
}

/** How Paper and the app draw an icon: as decoration, since the control around it carries the name. */
export const drawIcon = ({ name, size, color }: { name: string; size: number; color?: string }) => (
  <MaterialCommunityIcons name={name as IconName} size={size} color={color} aria-hidden />
);

export const Icon = ({ name, size = 'action', colour = 'blue' }: IconProps) =>
  drawIcon({ name, size: ICON_SIZE[size], color: PALETTE[colour] });
