import type { Size } from '../../../services/photos/photoStore';

/** In points from the middle of the frame. */
export interface Point {
  x: number;
  y: number;
}

/** How large a picture is drawn, and where its middle is. At scale 1 it just fits the frame. */
export interface Framing extends Point {
  scale: number;
}

export const WHOLE: Framing = { scale: 1, x: 0, y: 0 };
export const CLOSEST_SCALE = 8;

const between = (least: number, value: number, most: number) => Math.min(Math.max(value, least), most);

/** Zooms so that what lies under a point stays under it. */
export function zoomedAbout(point: Point, factor: number, from: Framing): Framing {
  const scale = between(WHOLE.scale, from.scale * factor, CLOSEST_SCALE);
  const growth = scale / from.scale;
  return { scale, x: point.x + (from.x - point.x) * growth, y: point.y + (from.y - point.y) * growth };
}

/** Stops the picture's edges at the frame's, and centres it along a side that it does not fill. */
export function keptInFrame({ scale, x, y }: Framing, picture: Size, frame: Size): Framing {
  const drawn = scale * Math.min(frame.width / picture.width, frame.height / picture.height);
  function within(offset: number, side: keyof Size) {
    const slack = (picture[side] * drawn - frame[side]) / 2;
    return slack > 0 ? between(-slack, offset, slack) : 0;
  }
  return { scale, x: within(x, 'width'), y: within(y, 'height') };
}
