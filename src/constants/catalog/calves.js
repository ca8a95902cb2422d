export const CALVES_EXERCISES = [
  {
    key: 'standingCalfRaise',
    names: { en: 'Standing Calf Raise', es: 'Elevación de talones de pie' },
    aliases: ['Elevación de gemelos de pie'],
    equipment: 'machine',
    loadZones: ['ankle'],
  },
  {
    key: 'seatedCalfRaise',
    names: { en: 'Seated Calf Raise', es: 'Elevación de talones sentado' },
    aliases: ['Elevación de gemelos sentado'],
    equipment: 'machine',
    loadZones: ['ankle'],
  },
  {
    key: 'legPressCalfRaise',
    names: { en: 'Leg Press Calf Raise', es: 'Elevación de talones en prensa' },
    aliases: ['Calf Press', 'Calf Press on Leg Press'],
    equipment: 'machine',
    loadZones: ['ankle'],
  },
  {
    key: 'dumbbellCalfRaise',
    names: { en: 'Dumbbell Calf Raise', es: 'Elevación de talones con mancuernas' },
    aliases: ['Standing Dumbbell Calf Raise'],
    equipment: 'dumbbell',
    loadZones: ['ankle'],
  },
  {
    key: 'singleLegCalfRaise',
    names: { en: 'Single-Leg Calf Raise', es: 'Elevación de talones a una pierna' },
    equipment: 'bodyweight',
    loadZones: ['ankle'],
  },
];
