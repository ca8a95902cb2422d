export const TRAPS_EXERCISES = [
  {
    key: 'barbellShrug',
    names: { en: 'Barbell Shrug', es: 'Encogimientos de hombros con barra' },
    equipment: 'barbell',
    loadZones: ['neck', 'shoulder', 'upperBack', 'lowerBack'],
  },
  {
    key: 'dumbbellShrug',
    names: { en: 'Dumbbell Shrug', es: 'Encogimientos de hombros con mancuernas' },
    equipment: 'dumbbell',
    loadZones: ['neck', 'shoulder', 'upperBack'],
  },
  {
    key: 'machineShrug',
    names: { en: 'Machine Shrug', es: 'Encogimientos de hombros en máquina' },
    equipment: 'machine',
    loadZones: ['neck', 'shoulder', 'upperBack'],
  },
  {
    key: 'cableShrug',
    names: { en: 'Cable Shrug', es: 'Encogimientos de hombros en polea' },
    equipment: 'cable',
    loadZones: ['neck', 'shoulder', 'upperBack'],
  },
];
