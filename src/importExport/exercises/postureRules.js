/** Zones that a posture or an implement adds to any movement, as `[pattern, zone]`. */
export const POSTURE_RULES = [
  [/\boverhead\b|\b(to|and) .*press|shoulder press|sobre la cabeza/, 'shoulder'],
  [/\bbentover\b|\bunsupported\b/, 'lowerBack'],
  [
    /^(?=.*\b(standing|de pie)\b)(?=.*press).*(shoulder|overhead|militar|arnold|hombro)/,
    'lowerBack',
  ],
  [
    /^(?=.*\b(barbell|smith|con barra)\b)(?!.*\b(seated|sentado)\b).*(squat|lunge|stepup|calf|shrug|sentadilla|zancada|gemelo|encogimiento)/,
    'lowerBack',
  ],
];
