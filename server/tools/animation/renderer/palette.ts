import type { Material } from '../body/primitive.ts';

export interface Finish {
  red: number;
  green: number;
  blue: number;
  /** Brightness that the specular highlight adds, 0 to 255. */
  gloss: number;
}

const createFinish = (red: number, green: number, blue: number, gloss: number): Finish => ({
  red,
  green,
  blue,
  gloss,
});

/** The app's card colour, on which animations and thumbnails sit in both themes. */
export const BACKGROUND = '#111D38';
export const CONTOUR = createFinish(24, 36, 66, 0);
export const SHADOW = createFinish(3, 7, 18, 0);

export const FINISHES: Record<Material, Finish> = {
  skin: createFinish(214, 223, 236, 14),
  primary: createFinish(255, 112, 77, 22),
  secondary: createFinish(250, 184, 160, 14),
  shorts: createFinish(56, 78, 126, 6),
  waistband: createFinish(86, 112, 168, 6),
  // Mixed with the colour of the shorts, so that a highlighted seat reads as a fabric panel, not as skin.
  primaryFabric: createFinish(232, 100, 76, 0),
  secondaryFabric: createFinish(172, 112, 116, 0),
  shoe: createFinish(70, 94, 144, 20),
  steel: createFinish(176, 190, 212, 70),
  frame: createFinish(104, 123, 160, 30),
  plate: createFinish(46, 176, 180, 36),
  pad: createFinish(66, 80, 112, 14),
  mat: createFinish(30, 72, 96, 0),
  cable: createFinish(196, 208, 226, 0),
  accent: createFinish(46, 184, 186, 24),
};
