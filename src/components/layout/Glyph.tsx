import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { ICON_SIZE, PALETTE, type Colour } from '../../constants/tokens';
import type { AssetType } from '../../core/choices';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

export const ASSET_GLYPHS: Record<AssetType, GlyphName> = {
  vehicle: 'car-pickup',
  machine: 'excavator',
  equipment: 'engine',
};

interface GlyphProps {
  name: GlyphName;
  size?: keyof typeof ICON_SIZE;
  colour?: Colour;
}

/** How Paper and the app draw an icon: as decoration, since the control around it carries the name. */
export const drawGlyph = ({ name, size, color }: { name: string; size: number; color?: string }) => (
  <MaterialCommunityIcons name={name as GlyphName} size={size} color={color} aria-hidden />
);

export const Glyph = ({ name, size = 'action', colour = 'blue' }: GlyphProps) =>
  drawGlyph({ name, size: ICON_SIZE[size], color: PALETTE[colour] });
