/** One square PNG. */
export interface ImageSpec {
  /** Relative to assets/. */
  fileName: string;
  sizePx: number;
  /** The side of the image in the units of `content`. */
  viewBoxSize: number;
  /** SVG elements, with the origin at the center of the image. */
  content: string;
}
