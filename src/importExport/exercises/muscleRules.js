/** Rules for a name, or the file's category, that gives the muscle but no known movement. */
export const MUSCLE_RULES = [
  [/\b(chest|pecs?|pecho|pectoral(es)?)\b/, 'machineChestPress'],
  [/\b(shoulders?|delts?|deltoides?|hombros?)\b/, 'machineShoulderPress'],
  [/\btriceps?\b/, 'overheadCableExtension'],
  [/\bbiceps?\b/, 'dumbbellCurl'],
  [/\b(forearms?|antebrazos?)\b/, 'dumbbellWristCurl'],
  [/\b(lats?|dorsal(es)?)\b/, 'latPulldown'],
  [/\b(traps|trapecios?)\b/, 'dumbbellShrug'],
  [/\b(abs?|core|abdomen|abdominales)\b/, 'sitUp'],
  [/\b(glutes?|gluteos?)\b/, 'machineHipThrust'],
  [/\b(hamstrings?|isquios?|isquiotibiales)\b/, 'gluteHamRaise'],
  [/\b(quads?|quadriceps|cuadriceps)\b/, 'legPress'],
  [/\b(calves|gemelos|pantorrillas)\b/, 'standingCalfRaise'],
];
