import { tapControl } from '../../support/controls';
import { createTodayData, LAST_SETS } from '../todayData';

const JUMP_FIELDS = {
  jumpOffered: true,
  jumpAccepted: true,
  reason: {
    code: 'jumpAccepted',
    params: { repMin: 8, repMax: 12, weight: 60, jumpWeight: 62.5, unit: 'kg' },
  },
};

const RED_SETS = {
  benchPress: '52.5×12,12',
  barbellRow: '47.5×9,9',
  latPulldown: '100×11,11',
  pullUp: '0×7,7',
  lateralRaise: '6×13,13',
};
const RED_FIELDS = Object.fromEntries(
  Object.keys(RED_SETS).map((exerciseId) => [exerciseId, { isReduced: true, plannedSets: 2 }]),
);

const STEADY_SETS = { ...LAST_SETS, benchPress: '60×12,12,11' };

const OPTIONS_BY_SCENE_NAME = {
  progress: {
    checkIn: { rating: 4 },
    session: {
      setsByExerciseId: {
        ...LAST_SETS,
        benchPress: '62.5×8,8,8',
        barbellRow: '55×10,10,10',
        latPulldown: '120×12,12,12',
      },
      fields: { benchPress: JUMP_FIELDS },
    },
  },
  red: { checkIn: { rating: 2 }, session: { setsByExerciseId: RED_SETS, fields: RED_FIELDS } },
  steady: { checkIn: { rating: 3 }, session: { setsByExerciseId: STEADY_SETS } },
  first: { checkIn: { rating: 4 }, session: { setsByExerciseId: STEADY_SETS }, hasHistory: false },
};

const openSummary = ({ page, t }) => tapControl(page, t('today.done.viewSummary'));

export const scenes = [
  ...Object.entries(OPTIONS_BY_SCENE_NAME).map(([name, options]) => ({
    name,
    data: createTodayData(options),
    runSteps: openSummary,
  })),
  {
    name: 'exercise-times',
    data: createTodayData(OPTIONS_BY_SCENE_NAME.progress),
    async runSteps({ page, t }) {
      await openSummary({ page, t });
      await page
        .getByText(t('summary.timePerExercise'))
        .evaluate((title) => title.scrollIntoView());
    },
  },
];
