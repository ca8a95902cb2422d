function createItem(catalogKey, repMin, repMax, restSec) {
  return { catalogKey, sets: 3, repMin, repMax, restSec };
}

const SQUAT = createItem('squat', 5, 8, 180);
const DEADLIFT = createItem('deadlift', 3, 5, 180);
const ROMANIAN_DEADLIFT = createItem('romanianDeadlift', 8, 10, 150);
const LEG_PRESS = createItem('legPress', 8, 12, 120);
const SPLIT_SQUAT = createItem('bulgarianSplitSquat', 8, 12, 90);
const LEG_EXTENSION = createItem('legExtension', 10, 15, 90);
const LEG_CURL = createItem('lyingLegCurl', 10, 15, 90);
const CALF_RAISE = createItem('standingCalfRaise', 10, 15, 60);
const BENCH_PRESS = createItem('benchPress', 6, 10, 150);
const INCLINE_PRESS = createItem('inclineDumbbellPress', 8, 12, 120);
const OVERHEAD_PRESS = createItem('overheadPress', 6, 10, 150);
const LATERAL_RAISE = createItem('lateralRaise', 12, 15, 60);
const PUSHDOWN = createItem('tricepsPushdown', 10, 15, 60);
const BARBELL_ROW = createItem('barbellRow', 8, 12, 120);
const CABLE_ROW = createItem('seatedCableRow', 8, 12, 90);
const PULLDOWN = createItem('latPulldown', 8, 12, 90);
const FACE_PULL = createItem('facePull', 12, 15, 60);
const CURL = createItem('dumbbellCurl', 10, 15, 60);
const CRUNCH = createItem('cableCrunch', 10, 15, 60);

/** The keys name the texts in `routine.starters` and `routine.starterDays`. */
export const STARTER_ROUTINES = [
  {
    key: 'fullBody',
    days: [
      { key: 'fullBodyA', items: [SQUAT, BENCH_PRESS, BARBELL_ROW, LEG_CURL, LATERAL_RAISE] },
      { key: 'fullBodyB', items: [DEADLIFT, OVERHEAD_PRESS, PULLDOWN, LEG_PRESS, CURL] },
    ],
  },
  {
    key: 'upperLower',
    days: [
      { key: 'upperA', items: [BENCH_PRESS, BARBELL_ROW, LATERAL_RAISE, FACE_PULL, PUSHDOWN] },
      { key: 'lowerA', items: [SQUAT, ROMANIAN_DEADLIFT, LEG_EXTENSION, CALF_RAISE, CRUNCH] },
      { key: 'upperB', items: [OVERHEAD_PRESS, PULLDOWN, INCLINE_PRESS, CABLE_ROW, CURL] },
      { key: 'lowerB', items: [DEADLIFT, LEG_PRESS, SPLIT_SQUAT, LEG_CURL] },
    ],
  },
  {
    key: 'pushPullLegs',
    days: [
      { key: 'push', items: [BENCH_PRESS, OVERHEAD_PRESS, INCLINE_PRESS, LATERAL_RAISE, PUSHDOWN] },
      { key: 'pull', items: [BARBELL_ROW, PULLDOWN, CABLE_ROW, FACE_PULL, CURL] },
      { key: 'legs', items: [SQUAT, ROMANIAN_DEADLIFT, LEG_PRESS, LEG_CURL, CALF_RAISE] },
    ],
  },
];
