export const FOREARMS_EXERCISES = [
  {
    key: 'wristCurl',
    names: { en: 'Wrist Curl', es: 'Curl de muñeca' },
    equipment: 'barbell',
    loadZones: ['elbow', 'wrist'],
  },
  {
    key: 'dumbbellWristCurl',
    names: { en: 'Dumbbell Wrist Curl', es: 'Curl de muñeca con mancuerna' },
    equipment: 'dumbbell',
    loadZones: ['elbow', 'wrist'],
  },
  {
    key: 'reverseWristCurl',
    names: { en: 'Reverse Wrist Curl', es: 'Curl de muñeca inverso' },
    aliases: ['Wrist Extension'],
    equipment: 'dumbbell',
    loadZones: ['elbow', 'wrist'],
  },
  {
    key: 'reverseCurl',
    names: { en: 'Reverse Curl', es: 'Curl inverso' },
    aliases: ['Curl invertido'],
    equipment: 'barbell',
    loadZones: ['elbow', 'wrist'],
  },
];
