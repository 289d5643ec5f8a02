import { toWorldPoint } from '../math/frame.ts';
import { scale } from '../math/vector.ts';
import type { Highlight } from '../rig/animation.ts';
import type { BodySide, Skeleton } from '../rig/skeleton.ts';
import { BODY_MASSES, HAND_MASSES, type Mass, type Tissue } from './anatomy.ts';
import type { Clothing, Material, Primitive } from './primitive.ts';

const WAIST_HEIGHT = 0.092;
const HEM_LENGTH = 0.17;
const NO_HIGHLIGHT: Highlight = { primary: [], secondary: [] };
const TORSO_BONES = new Set(['pelvis', 'lumbar', 'chest', 'head']);
const WAIST_TISSUES = new Set<Tissue>(['glutes', 'hips', 'waist', 'abs', 'obliques', 'lower_back']);
const THIGH_TISSUES = new Set<Tissue>(['thigh', 'quads', 'adductors', 'hamstrings']);

function getEmphasis(tissue: Tissue, highlight: Highlight) {
  const matchesTissue = (region: Tissue) =>
    region === tissue || (region === 'shoulders' && tissue.endsWith('_deltoid'));
  if (highlight.primary.some(matchesTissue)) return 'primary';
  return highlight.secondary.some(matchesTissue) ? 'secondary' : undefined;
}

/** Each mass is cut by the plane of its own bone, so the waist and hems stay straight in any pose. */
function getClothing(
  tissue: Tissue,
  { bones }: BodySide,
  highlight: Highlight,
): Clothing | undefined {
  if (THIGH_TISSUES.has(tissue)) {
    const edge = {
      origin: toWorldPoint(bones.thigh, [0, -HEM_LENGTH, 0]),
      y: scale(bones.thigh.y, -1),
    };
    return { edge, material: 'shorts', trimWidth: 0.012 };
  }
  if (!WAIST_TISSUES.has(tissue)) return undefined;
  const emphasis = tissue === 'glutes' ? getEmphasis(tissue, highlight) : undefined;
  const edge = { origin: toWorldPoint(bones.pelvis, [0, WAIST_HEIGHT, 0]), y: bones.pelvis.y };
  return { edge, material: emphasis ? `${emphasis}Fabric` : 'shorts', trimWidth: 0.028 };
}

function getMaterial(tissue: Tissue, highlight: Highlight): Material {
  if (tissue === 'shoe') return 'shoe';
  // A deeply flexed hip lifts the seat above the waist plane, where it must stay covered.
  return tissue === 'glutes' ? 'waistband' : (getEmphasis(tissue, highlight) ?? 'skin');
}

function isOnMidline([, , startBone, start, endBone, end]: Mass): boolean {
  return start[0] === 0 && end[0] === 0 && TORSO_BONES.has(startBone) && TORSO_BONES.has(endBone);
}

function createMass(mass: Mass, side: BodySide, highlight: Highlight): Primitive {
  const [tissue, shape, startBone, start, endBone, end, radiusA, radiusB] = mass;
  return {
    shape,
    material: getMaterial(tissue, highlight),
    start: toWorldPoint(side.bones[startBone], start),
    end: toWorldPoint(side.bones[endBone], end),
    radiusA,
    radiusB,
    depthAxis: side.bones[startBone][tissue === 'shoe' ? 'y' : 'z'],
    isBody: true,
    isSmoothed: tissue !== 'finger',
    clothing: getClothing(tissue, side, highlight),
  };
}

export function createFigure(skeleton: Skeleton, highlight: Highlight): Primitive[] {
  return skeleton.sides.flatMap((side) =>
    [...BODY_MASSES, ...HAND_MASSES[side.handShape]]
      .filter((mass) => side.name === 'left' || !isOnMidline(mass))
      .map((mass) =>
        createMass(
          mass,
          side,
          (highlight.side ?? side.name) === side.name ? highlight : NO_HIGHLIGHT,
        ),
      ),
  );
}
