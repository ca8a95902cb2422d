import { CATALOG } from '../src/constants/catalog';
import { createExercise } from '../src/training/createExercise';

// [catalog key, repMin, repMax, restSec, startWeight, unit]
const DAYS = [
  {
    names: { en: 'Upper A', es: 'Torso A' },
    items: [
      ['benchPress', 8, 12, 120, 50],
      ['barbellRow', 8, 12, 120, 45],
      ['latPulldown', 10, 12, 90, 100, 'lb'],
      ['pullUp', 5, 10, 120, null],
      ['lateralRaise', 12, 15, 60, 6],
    ],
  },
  {
    names: { en: 'Lower A', es: 'Pierna A' },
    items: [
      ['squat', 5, 8, 180, 70],
      ['romanianDeadlift', 8, 10, 150, 60],
      ['legExtension', 10, 15, 90, 35],
      ['standingCalfRaise', 10, 15, 60, 50],
      ['hangingLegRaise', 8, 15, 60, null],
    ],
  },
  {
    names: { en: 'Upper B', es: 'Torso B' },
    items: [
      ['overheadPress', 6, 10, 120, 30],
      ['seatedCableRow', 8, 12, 90, 45],
      ['inclineDumbbellPress', 8, 12, 90, 18],
      ['assistedDip', 8, 12, 90, 35],
      ['hammerCurl', 10, 12, 60, 10],
    ],
  },
  {
    names: { en: 'Lower B', es: 'Pierna B' },
    items: [
      ['deadlift', 3, 5, 180, 100],
      ['legPress', 8, 12, 120, 100],
      ['lyingLegCurl', 10, 12, 90, 60, 'lb'],
      ['hipThrust', 8, 12, 90, 70],
    ],
  },
];

export const DEMO_DAY_COUNT = DAYS.length;

const SWAP_ALTERNATIVE_KEYS = [
  'dumbbellBenchPress',
  'machineChestPress',
  'dumbbellRow',
  'hackSquat',
];

/** Returns the `exercises` and `routineDays` of a four-day split. Exercise ids are catalog keys. */
export function createDemoRoutine({ language, createdAt }) {
  const createCatalogExercise = (key, unit = 'kg') => {
    const entry = CATALOG.find((candidate) => candidate.key === key);
    return createExercise({ ...entry, id: key, name: entry.names[language], unit, createdAt });
  };
  const exercises = [
    ...DAYS.flatMap((day) => day.items).map((item) => createCatalogExercise(item[0], item[5])),
    ...SWAP_ALTERNATIVE_KEYS.map((key) => createCatalogExercise(key)),
  ];
  const routineDays = DAYS.map((day, dayOrder) => ({
    id: `day-${dayOrder}`,
    name: day.names[language],
    order: dayOrder,
    items: day.items.map(([exerciseId, repMin, repMax, restSec, startWeight], order) => ({
      id: `item-${exerciseId}`,
      exerciseId,
      sets: 3,
      repMin,
      repMax,
      restSec,
      startWeight,
      order,
    })),
  }));
  return { exercises, routineDays };
}
