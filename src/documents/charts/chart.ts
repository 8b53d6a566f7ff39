import type { Colour } from '../../constants/tokens';

/** `x` is a share of the plot's width, so that one geometry fits any width. `y` is in points from the top. */
export interface Place {
  x: number;
  y: number;
}

export interface Line {
  from: Place;
  to: Place;
  colour: Colour;
  weight: number;
}

/** Every mark is a box, which a plain view can draw. Its width and corner radius are shares of its size. */
const FORMS = {
  disc: { width: 1, radius: 0.5, degrees: 0 },
  square: { width: 1, radius: 0, degrees: 0 },
  diamond: { width: 1, radius: 0, degrees: 45 },
  upright: { width: 0.125, radius: 0, degrees: 0 },
};

/** Signs that share a chart differ in form or in being hollow, so that colour is never needed. */
export interface Sign {
  form: keyof typeof FORMS;
  size: number;
  colour: Colour;
  isHollow?: boolean;
}

export interface Mark extends Place {
  sign: Sign;
}

/** One line of text, centred on `y`. */
export interface Label extends Place {
  text: string;
  anchor: 'start' | 'middle' | 'end';
  colour: Colour;
  /** In points, to the right. */
  shift?: number;
  isStrong?: boolean;
}

/** Drawn in this order: lines, marks, labels. */
export interface Plot {
  height: number;
  /** The room in points that labels take on each side of the plot. */
  margin: { left: number; right: number };
  lines: Line[];
  marks: Mark[];
  labels: Label[];
}

/** A picture as plain data, which the screen and the report both draw. */
export interface Chart {
  title: string;
  /** What is measured, and in which unit. */
  measure: string;
  /** What the picture shows, for those who cannot see it. */
  alternative: string;
  plot: Plot;
  key: { sign: Sign; text: string }[];
  note: string | null;
}

/** The side of the square that a sign stands in, in a chart's key. */
export const KEY_CELL = 22;

export function boxOf({ form, size, colour, isHollow }: Sign) {
  const { width, radius, degrees } = FORMS[form];
  const fill: Colour = isHollow ? 'surface' : colour;
  return {
    width: width * size,
    height: size,
    radius: radius * size,
    degrees,
    fill,
    border: isHollow ? Math.round(size / 5) : 0,
  };
}

export const upright = (x: number, top: number, bottom: number) => ({
  from: { x, y: top },
  to: { x, y: bottom },
});

export const level = (y: number, left = 0, right = 1) => ({ from: { x: left, y }, to: { x: right, y } });
