export const LOWER_BACK_EXERCISES = [
  {
    key: 'deadlift',
    names: { en: 'Deadlift', es: 'Peso muerto' },
    aliases: ['Conventional Deadlift', 'Peso muerto convencional'],
    equipment: 'barbell',
    loadZones: ['upperBack', 'lowerBack', 'wrist', 'hip', 'knee'],
  },
  {
    key: 'trapBarDeadlift',
    names: { en: 'Trap Bar Deadlift', es: 'Peso muerto con barra hexagonal' },
    aliases: ['Hex Bar Deadlift'],
    equipment: 'barbell',
    loadZones: ['upperBack', 'lowerBack', 'wrist', 'hip', 'knee'],
  },
  {
    key: 'rackPull',
    names: { en: 'Rack Pull', es: 'Rack pull' },
    equipment: 'barbell',
    loadZones: ['upperBack', 'lowerBack', 'wrist', 'hip'],
  },
  {
    key: 'backExtension',
    names: { en: 'Back Extension', es: 'Hiperextensiones' },
    aliases: ['Hyperextension', 'Extensión de espalda'],
    equipment: 'bodyweight',
    loadZones: ['lowerBack', 'hip'],
  },
  {
    key: 'machineBackExtension',
    names: { en: 'Machine Back Extension', es: 'Extensión lumbar en máquina' },
    aliases: ['Extensión de espalda en máquina'],
    equipment: 'machine',
    loadZones: ['lowerBack', 'hip'],
  },
];
