export const UNITS = ['kg', 'lb'];

export const EQUIPMENT = ['barbell', 'dumbbell', 'machine', 'cable', 'bodyweight'];

export const MUSCLES = [
  'chest',
  'back',
  'shoulders',
  'traps',
  'biceps',
  'triceps',
  'forearms',
  'quads',
  'hamstrings',
  'glutes',
  'adductors',
  'calves',
  'core',
  'lowerBack',
];

export const ZONES = [
  'neck',
  'shoulder',
  'upperBack',
  'lowerBack',
  'elbow',
  'wrist',
  'hip',
  'knee',
  'ankle',
];

export const DEFAULT_INCREMENTS = {
  barbell: { kg: 2.5, lb: 5 },
  dumbbell: { kg: 2, lb: 5 },
  machine: { kg: 5, lb: 10 },
  cable: { kg: 5, lb: 10 },
  bodyweight: { kg: 2.5, lb: 5 },
};
