import { View } from 'react-native';
import Body, { type ExtendedBodyPart, type Slug } from 'react-native-body-highlighter';
import { interpolateColor } from 'react-native-reanimated';

import type { Muscle } from '@/lib/api/generated/types.gen';

import { usePalette, type ColorName } from './ui/theme';

/** Every part is listed, because the library draws an unlisted one in its own grey. */
const MUSCLES_BY_BODY_PART: Record<Slug, Muscle[]> = {
  chest: ['chest'],
  deltoids: ['shoulders'],
  triceps: ['triceps'],
  biceps: ['biceps'],
  forearm: ['forearms'],
  'upper-back': ['lats', 'upper_back'],
  trapezius: ['traps'],
  'lower-back': ['lower_back'],
  abs: ['abs'],
  obliques: ['obliques'],
  gluteal: ['glutes'],
  quadriceps: ['quads'],
  hamstring: ['hamstrings'],
  adductors: ['adductors'],
  calves: ['calves'],
  ankles: [],
  feet: [],
  hair: [],
  hands: [],
  head: [],
  knees: [],
  neck: [],
  tibialis: [],
};

/** The height of the library's figure at scale 1. */
const FIGURE_HEIGHT = 400;

type Intensities = Partial<Record<Muscle, number>>;

function createBodyParts(intensities: Intensities, getColor: (intensity: number) => string) {
  return Object.entries(MUSCLES_BY_BODY_PART).map(([slug, muscles]): ExtendedBodyPart => {
    const intensity = Math.max(0, ...muscles.map((muscle) => intensities[muscle] ?? 0));
    return { slug: slug as Slug, color: getColor(intensity) };
  });
}

interface MuscleDiagramProps {
  /** From 0, not worked, to 1. */
  intensities: Intensities;
  /** The colour at intensity 0.5. By default the body's colour fades evenly into the muscle's. */
  midpointColor?: ColorName;
  /** The two figures together are as wide as they are high. */
  height?: number;
}

/** The body from the front and the back. Decorative: the text beside it names the muscles. */
export function MuscleDiagram({ intensities, midpointColor, height = 240 }: MuscleDiagramProps) {
  const palette = usePalette();
  const colors = midpointColor
    ? [palette.borderStrong, palette[midpointColor], palette.musclePrimary]
    : [palette.borderStrong, palette.musclePrimary];
  const stops = midpointColor ? [0, 0.5, 1] : [0, 1];
  const bodyParts = createBodyParts(intensities, (it) => interpolateColor(it, stops, colors));
  return (
    <View aria-hidden pointerEvents="none" className="flex-row justify-center">
      {(['front', 'back'] as const).map((side) => (
        <Body
          key={side}
          side={side}
          data={bodyParts}
          scale={height / FIGURE_HEIGHT}
          border="none"
        />
      ))}
    </View>
  );
}
