const OLYMPIC_LIFT = {
  loadZones: ['shoulder', 'upperBack', 'lowerBack', 'elbow', 'wrist', 'hip', 'knee', 'ankle'],
};
const JUMP = { equipment: 'bodyweight', loadZones: ['hip', 'knee', 'ankle'] };
const FLOOR_SUPPORT = {
  equipment: 'bodyweight',
  loadZones: ['shoulder', 'lowerBack', 'wrist', 'hip'],
};
const GRIP = { equipment: 'dumbbell' };

/**
 * Keyword rules as `[pattern, catalog key, overrides]`: a name that matches the pattern trains like
 * that catalog exercise. Patterns see the `text` of `parseExerciseName`. The first match wins, so
 * the specific comes before the general: a leg curl is no biceps curl.
 */
export const MOVEMENT_RULES = [
  // Whole-body lifts
  [/\b(clean|snatch|cargada|arrancada|high pull)/, 'deadlift', OLYMPIC_LIFT],
  [/\b(thruster|wall ?ball)|squat.*\b(to|and) .*press/, 'frontSquat', OLYMPIC_LIFT],
  [/\b(jerk|push press|envion)/, 'pushPress'],
  [/\bburpee/, 'bodyweightSquat', OLYMPIC_LIFT],
  [/\b(turkish|get ?up|windmill|slams?\b)/, 'sitUp', { ...OLYMPIC_LIFT, equipment: 'dumbbell' }],
  [/\bswings?\b/, 'kettlebellSwing'],
  [
    /\b(farmer|granjero|carry|carries)/,
    'dumbbellShrug',
    { loadZones: ['neck', 'shoulder', 'upperBack', 'lowerBack', 'wrist'] },
  ],

  // Words that decide alone, whatever movement is named with them
  [
    /\b(calf|calves|gemelos?|pantorrillas?|talones|tibialis|tib|soleus|soleo|heel raise|toe press)\b/,
    'standingCalfRaise',
  ],
  [
    /\b(neck|cuello) (curl|ext|flex|raise|harness)|\bde cuello\b/,
    'dumbbellShrug',
    { loadZones: ['neck'] },
  ],
  [
    /\b(wrist|munecas?|forearms?|antebrazos?|grippers?|finger|pronation|supination)\b/,
    'wristCurl',
    GRIP,
  ],
  [/\b(shrugs?|encogimientos? de hombros?)\b/, 'dumbbellShrug'],

  // Hips and legs
  [
    /\b(romanian|rumano|romano|rdls?|sldl|stiff leg(ged)?|piernas rigidas)\b|(straight|single|one) leg.*deadlift/,
    'romanianDeadlift',
  ],
  [/\bsumo\b.*deadlift|deadlift.*\bsumo\b|peso muerto.*sumo/, 'sumoDeadlift'],
  [/deadlift|peso muerto|\b(rack|block) pull/, 'deadlift'],
  [/good ?morning|buenos dias|jefferson curl/, 'goodMorning'],
  [/glute ham|\bghr\b/, 'gluteHamRaise'],
  [/reverse nordic|sissy/, 'bodyweightSquat'],
  [/\bnordic/, 'nordicCurl'],
  [
    /\b(legs?|hamstrings?|ham|prone) curl|(curls?|flexion) .*(pierna|isquio)|femoral/,
    'lyingLegCurl',
  ],
  [/\b(legs?|quads?|knee) ext|extension.*(pierna|cuadricep|rodilla)/, 'legExtension'],
  [/\bleg press|\bprensa\b|press de pierna/, 'legPress'],
  [
    /(back|lumbar) ext|hyper ?ext|\bhypers?\b|hiperext|superman|lumbar|extension.*espalda|lower back/,
    'backExtension',
  ],
  [/\b(hip|glute) (thrust|drive)|empuje de cadera/, 'hipThrust'],
  [/\b(side bridge|plank|plancha)\b(?!.*pushup)(?<!flexion.*)/, 'abWheelRollout'],
  [/\b(bridges?|puente|frog pump)\b/, 'gluteBridge'],
  [/pull ?through/, 'cablePullThrough'],
  [
    /\b(abduct|abducc|outer thigh|clams?\b|clamshell|fire hydrant|(band|monster) walk)/,
    'hipAbduction',
  ],
  [/\b(adduct|aduct|aducc|inner thigh|copenhagen)/, 'hipAdduction'],
  [
    /(glute|leg|donkey|hip|rear).*kick|kick.*(glute|leg)|patada.*(glute|burro)|hip ext/,
    'cableGluteKickback',
  ],
  [
    /\b(lunges?|zancadas?|estocadas?|desplantes?|split squats?|bulgar|stepup|step down|subidas? al)/,
    'dumbbellLunge',
  ],
  [
    /\b(box|broad|lateral|tuck|squat|vertical|depth) jump|\bjump(ing)? (squat|jack)|\bsaltos?\b/,
    'bodyweightSquat',
    JUMP,
  ],
  [/\b(hack|pendul|belt squat|jaca)/, 'hackSquat'],
  [
    /\b(pistol|air squat|bodyweight squat|squats? bodyweight|cossack|wall sit|(single|one) leg squat)/,
    'bodyweightSquat',
  ],
  [
    /\bgoblet|(dumbbell|kettlebell).*squat|(squat|sentadilla).*(dumbbell|kettlebell)/,
    'gobletSquat',
  ],
  [/front squat|zercher|overhead squat|sentadillas? frontal/, 'frontSquat'],
  [/squat|sentadilla/, 'squat'],

  // Core
  [/\bab (wheel|roll)|roll ?out|rueda abdominal/, 'abWheelRollout'],
  [
    /(hanging|captain|parallel).*(leg|knee)|(leg|knee).*(hanging|captain|parallel)|toes? to bar|knees? to elbow|(rodillas|piernas).*(barra|colgad)/,
    'hangingLegRaise',
  ],
  [
    /\b(legs?|knees?) (raise|lift|tuck|pull in|throw)|flutter|scissor|(elevacion|levantamiento).*(pierna|rodilla)|dragon flag|\bl sit/,
    'lyingLegRaise',
  ],
  [
    /mountain climber|escalador|bear crawl|walkout|inchworm|bird ?dog/,
    'abWheelRollout',
    FLOOR_SUPPORT,
  ],
  [/pallof/, 'pallofPress'],
  [/woodchop|wood ?cut|\bchop|lenador/, 'cableWoodchop'],
  [
    /(russian|cable|core|torso|trunk|ab|oblique) (twist|rotation)|rotary torso|giros? rusos?|side bend|oblique|oblicuo/,
    'russianTwist',
  ],
  [/\b(situp|vup|jack ?knife|toe touch|heel (tap|touch)|hollow)/, 'sitUp'],
  [/dead ?bug/, 'deadBug'],
  [/crunch|abdominal/, 'crunch'],

  // Shoulders and back
  [/facepull|\bface .*pull|tiron a la cara|jalon a la cara|pull ?apart/, 'facePull'],
  [
    /(rear|back) delt|rear (fly|lateral|raise)|reverse.*(fly|pec)|back fly|bentover.*(raise|fly)|pajaro|posterior|aperturas? invers|\by raise/,
    'rearDeltFly',
  ],
  [/upright|remo (al menton|al cuello|vertical|de pie)/, 'uprightRow'],
  [
    /(external|internal|shoulder) rotation|rotator|rotacion (externa|interna)|manguito/,
    'cableExternalRotation',
  ],
  [
    /straight arm|stiff arm|lat prayer|brazos? (rectos?|rigidos?)|cable pullover|pullover.*(cable|polea|machine|maquina)/,
    'straightArmPulldown',
  ],
  [/pullover/, 'dumbbellPullover'],
  [/muscleup/, 'pullUp', { loadZones: ['shoulder', 'upperBack', 'elbow', 'wrist'] }],
  [/\b(pullup|chinup|chins|dominadas?)\b/, 'pullUp'],
  [/(inverted|ring|trx|australian|bodyweight) .*rows?\b|remo invertido/, 'invertedRow'],
  [
    /(supported|seal|incline|prone) .*rows?\b|\brows? .*supported|remo.*apoy/,
    'chestSupportedDumbbellRow',
  ],
  [
    /(bentover|pendlay|t ?bar|barbell|smith|landmine|meadows?|yates|renegade|gorilla)\b.*\brows?\b|\brows?\b.*\b(barbell|smith|t ?bar)|remo.*(inclinado|barra|barbell|punta|smith|\bt\b)/,
    'barbellRow',
  ],
  [/(dumbbell|kettlebell|kroc).*\brows?\b|\b(rows?|remo)\b.*(dumbbell|kettlebell)/, 'dumbbellRow'],
  [/(machine|iso|high)\b.*\brows?\b|\b(rows?|remo)\b.*(machine|maquina)/, 'machineRow'],
  [/\b(rows?|remos?)\b/, 'seatedCableRow'],

  // Arms
  [
    /close grip.*bench|bench.*close grip|\b(jm|cgbp)\b|banca.*cerrado|press cerrado/,
    'closeGripBenchPress',
  ],
  [/diamond|diamante|triceps? pushup/, 'diamondPushUp'],
  [/bench dip|fondos.*banco|triceps? dip|fondos.*tricep/, 'benchDip'],
  [/\b(dips?|fondos?)\b/, 'dip'],
  [/skull|french (press|curl)|frances|rompecraneo|tate press/, 'skullCrusher'],
  [
    /overhead.*(tricep|ext)|(tricep|ext).*(overhead|sobre la cabeza|tras ?nuca)|katana|\bcopa\b/,
    'overheadCableExtension',
  ],
  [
    /pushdown|pressdown|(rope|cuerda|cable|polea).*tricep|tricep.*(rope|cuerda|cable|polea|pulldown)|jalon.*tricep/,
    'tricepsPushdown',
  ],
  [
    /dumbbell.*kickback|kickback.*(dumbbell|tricep)|tricep.*kickback|patada.*tricep/,
    'tricepsKickback',
  ],
  [/tricep/, 'overheadDumbbellExtension'],
  [/pulldown|\blat pull|\bjalon/, 'latPulldown'],
  [/reverse.*curl|curl.*(reverse|invers|invertid)/, 'reverseCurl'],
  [/incline.*curl|curl.*inclin|bayesian/, 'inclineDumbbellCurl'],
  [/preacher|predicador|scott/, 'preacherCurl'],
  [/(rope|cuerda).*curl|curl.*(rope|cuerda)/, 'cableHammerCurl'],
  [/curls?\b|bicep|martillo/, 'dumbbellCurl'],

  // Presses and raises
  [/handstand|\bhspu|pike pushup|flexion.*(pica|pino)/, 'pikePushUp'],
  [/pushup|pressup|flexion(es)?\b(?<!(hip|knee|neck) flexion)|lagartija/, 'pushUp'],
  [
    /(lateral|side|lat|delt|shoulder|lu)\b.*raise|\blaterals\b|(elevacion|vuelo).*lateral|\blaterales\b|scaption/,
    'lateralRaise',
  ],
  [/(front|frontal|forward)\b.*raise|plate raise|elevacion.*frontal/, 'frontRaise'],
  [
    /arnold|singlearm.*(shoulder|overhead).*press|(shoulder|overhead|military).*press.*(dumbbell|kettlebell)|(dumbbell|kettlebell).*(shoulder|overhead|military).*press/,
    'dumbbellShoulderPress',
  ],
  [
    /seated.*(shoulder|overhead|military).*press|(shoulder|overhead).*press.*(machine|seated)|machine.*(shoulder|overhead).*press|press.*hombro.*(maquina|dumbbell|sentado)/,
    'seatedOverheadPress',
  ],
  [
    /(overhead|military|strict|shoulder|landmine|viking|neck|front|\bz)\b.*press|\bohp\b|militar|press.*hombro/,
    'overheadPress',
  ],
  [/pec ?(deck|dec|fly)|butterfly|contractor|mariposa/, 'pecDeck'],
  [/crossover|cable cross|\bcruces?\b/, 'cableCrossover'],
  [/\bfly\b|apertura/, 'dumbbellFly'],
  [/(squeeze|hex|svend)\b.*press|singlearm.*(floor|bench) press/, 'dumbbellBenchPress'],
  [/chest.*press|press.*pecho/, 'machineChestPress'],
  [
    /\bbench\b|\bbanca\b|(incline|decline|flat|floor|spoto|larsen|pin)\b.*press|press.*(inclin|declin|plano)/,
    'benchPress',
  ],
];
