import type { Primitive } from '../body/primitive.ts';
import { toLocalDirection, toLocalPoint, type Frame } from '../math/frame.ts';
import { add, clamp, dot, normalize } from '../math/vector.ts';
import { CONTOUR, FINISHES, type Finish } from './palette.ts';
import { OCCLUSION_RANGE, type SurfaceBuffer } from './surface-buffer.ts';

const KEY_LIGHT = normalize([-0.45, 0.7, 0.6]);
const [LIGHT_X, LIGHT_Y, LIGHT_Z] = KEY_LIGHT;
const [HALFWAY_X, HALFWAY_Y, HALFWAY_Z] = normalize(add(KEY_LIGHT, [0, 0, 1]));
/** A sample this many metres behind a neighbour is drawn as a contour. */
const CONTOUR_DEPTH = 0.05;

/** A primitive's finishes, with its clothing edge as a plane in camera space. */
export function createPaint({ material, clothing }: Primitive, camera: Frame) {
  const normal = toLocalDirection(camera, clothing?.edge.y ?? [0, 0, 0]);
  return {
    bare: FINISHES[material],
    clothed: FINISHES[clothing?.material ?? material],
    trimWidth: clothing?.trimWidth ?? 0,
    normalX: normal[0],
    normalY: normal[1],
    normalZ: normal[2],
    offset: clothing ? dot(normal, toLocalPoint(camera, clothing.edge.origin)) : -1,
  };
}

type Paint = ReturnType<typeof createPaint>;

function selectFinish(paint: Paint, x: number, y: number, z: number): Finish {
  const inset = paint.offset - (x * paint.normalX + y * paint.normalY + z * paint.normalZ);
  if (inset < 0) return paint.bare;
  return inset < paint.trimWidth ? FINISHES.waistband : paint.clothed;
}

function isContour({ depths, size }: SurfaceBuffer, index: number): boolean {
  const limit = (depths[index] ?? 0) + CONTOUR_DEPTH;
  if (index < 2 * size || index >= depths.length - 2 * size) return false;
  return (
    (depths[index - 2] ?? 0) > limit ||
    (depths[index + 2] ?? 0) > limit ||
    (depths[index - 2 * size] ?? 0) > limit ||
    (depths[index + 2 * size] ?? 0) > limit
  );
}

/** Adds the lit colour of one sample to `sum`. */
export function addSampleColor(
  sum: Omit<Finish, 'gloss'>,
  surface: SurfaceBuffer,
  paint: Paint,
  row: number,
  column: number,
): void {
  const index = row * surface.size + column;
  if (isContour(surface, index)) {
    sum.red += CONTOUR.red;
    sum.green += CONTOUR.green;
    sum.blue += CONTOUR.blue;
    return;
  }
  const finish = selectFinish(
    paint,
    surface.getX(column),
    surface.getY(row),
    surface.depths[index] ?? 0,
  );
  const x = surface.normals[index * 3] ?? 0;
  const y = surface.normals[index * 3 + 1] ?? 0;
  const z = surface.normals[index * 3 + 2] ?? 0;
  const openness = clamp((surface.clearances[index] ?? 0) / OCCLUSION_RANGE, 0, 1);
  const diffuse = clamp((x * LIGHT_X + y * LIGHT_Y + z * LIGHT_Z) * 0.6 + 0.4, 0, 1);
  const light = (0.42 + 0.62 * diffuse) * (0.56 + 0.44 * openness);
  const rim = (1 - z) * (1 - z) * clamp(x * 0.9 + 0.2, 0, 1) * 55;
  const alignment = Math.max((x * HALFWAY_X + y * HALFWAY_Y + z * HALFWAY_Z - 0.85) / 0.15, 0);
  const specular = alignment * alignment * alignment * finish.gloss;
  // Red falls off faster than blue, which tints the shadows toward the background.
  sum.red += finish.red * light * (0.83 + 0.17 * light) + rim * 0.6 + specular;
  sum.green += finish.green * light + rim + specular;
  sum.blue += finish.blue * light * (1.29 - 0.29 * light) + rim + specular;
}
