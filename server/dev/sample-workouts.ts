export interface SampleExercise {
  nameKey: string;
  sets: number;
  /** Repetitions, or seconds for a timed exercise. */
  target: number;
  restSec: number;
  /** The load of the first and the last week, and the smallest increment. Absent for bodyweight. */
  loadsKg?: [first: number, last: number, increment: number];
  warmupSetCount?: number;
}

export interface SampleWorkout {
  name: string;
  /** Days after today's weekday. */
  dayOffset: number;
  exercises: SampleExercise[];
}

export const sampleWorkouts: SampleWorkout[] = [
  {
    name: 'Upper A',
    dayOffset: 0,
    exercises: [
      { nameKey: 'barbell-bench-press', sets: 4, target: 6, restSec: 150, loadsKg: [60, 80, 2.5] },
      {
        nameKey: 'barbell-bent-over-row',
        sets: 4,
        target: 8,
        restSec: 120,
        loadsKg: [50, 70, 2.5],
      },
      {
        nameKey: 'seated-dumbbell-shoulder-press',
        sets: 3,
        target: 10,
        restSec: 90,
        loadsKg: [14, 22, 2],
      },
      { nameKey: 'dumbbell-curl', sets: 3, target: 12, restSec: 60, loadsKg: [10, 14, 2] },
      {
        nameKey: 'rope-triceps-pushdown',
        sets: 3,
        target: 12,
        restSec: 60,
        loadsKg: [17.5, 27.5, 2.5],
      },
    ],
  },
  {
    name: 'Lower A',
    dayOffset: 1,
    exercises: [
      {
        nameKey: 'barbell-back-squat',
        sets: 4,
        target: 5,
        restSec: 180,
        loadsKg: [75, 110, 2.5],
        warmupSetCount: 2,
      },
      {
        nameKey: 'barbell-romanian-deadlift',
        sets: 3,
        target: 8,
        restSec: 150,
        loadsKg: [60, 90, 2.5],
      },
      { nameKey: 'leg-extension', sets: 3, target: 12, restSec: 90, loadsKg: [35, 55, 5] },
      { nameKey: 'seated-calf-raise', sets: 3, target: 15, restSec: 60, loadsKg: [30, 45, 5] },
      { nameKey: 'plank', sets: 3, target: 60, restSec: 60 },
    ],
  },
  {
    name: 'Upper B',
    dayOffset: 3,
    exercises: [
      {
        nameKey: 'barbell-overhead-press',
        sets: 4,
        target: 6,
        restSec: 150,
        loadsKg: [35, 50, 2.5],
      },
      { nameKey: 'pull-up', sets: 4, target: 9, restSec: 120 },
      { nameKey: 'dumbbell-bench-press', sets: 3, target: 10, restSec: 90, loadsKg: [20, 30, 2] },
      { nameKey: 'dumbbell-lateral-raise', sets: 3, target: 15, restSec: 60, loadsKg: [6, 10, 2] },
      { nameKey: 'hammer-curl', sets: 3, target: 10, restSec: 60, loadsKg: [12, 16, 2] },
    ],
  },
  {
    name: 'Lower B',
    dayOffset: 4,
    exercises: [
      {
        nameKey: 'barbell-deadlift',
        sets: 3,
        target: 5,
        restSec: 180,
        loadsKg: [95, 140, 2.5],
        warmupSetCount: 2,
      },
      { nameKey: 'goblet-squat', sets: 3, target: 10, restSec: 90, loadsKg: [20, 32, 2] },
      { nameKey: 'lying-leg-curl', sets: 3, target: 12, restSec: 90, loadsKg: [25, 40, 5] },
      { nameKey: 'hanging-knee-raise', sets: 3, target: 12, restSec: 60 },
    ],
  },
];
