export const ADDUCTORS_EXERCISES = [
  {
    key: 'hipAdduction',
    names: { en: 'Hip Adduction', es: 'Aducción de cadera' },
    aliases: ['Hip Adductor', 'Aductores'],
    equipment: 'machine',
    loadZones: ['hip'],
  },
  {
    key: 'cableHipAdduction',
    names: { en: 'Cable Hip Adduction', es: 'Aducción de cadera en polea' },
    equipment: 'cable',
    loadZones: ['hip'],
  },
  {
    key: 'sumoSquat',
    names: { en: 'Sumo Squat', es: 'Sentadilla sumo' },
    equipment: 'dumbbell',
    loadZones: ['lowerBack', 'hip', 'knee', 'ankle'],
  },
];
