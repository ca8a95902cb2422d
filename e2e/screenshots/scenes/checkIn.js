import { tapControl } from '../../support/controls';
import { createTodayData } from '../todayData';

const RATINGS = { sleep: 4, energy: 5, muscles: 3, mood: 2 };
const data = createTodayData({ checkIn: { ratings: RATINGS } });

async function openPainStep({ page, t }) {
  await tapControl(page, t('today.redoLabel'));
  await tapControl(page, t('checkIn.somethingHurts'));
}

function tapMarker({ page, t }, zone) {
  const name = t('checkIn.markerLabel', { zone: t(`common.zone.${zone}`) });
  return page.getByRole('button', { name }).first().tap();
}

export const scenes = [
  {
    name: 'unrated',
    data: createTodayData(),
    runSteps: ({ page, t }) => tapControl(page, t('today.checkIn')),
  },
  { name: 'rated', data, runSteps: ({ page, t }) => tapControl(page, t('today.redoLabel')) },
  { name: 'pain-empty', data, runSteps: openPainStep },
  {
    name: 'pain-marked',
    data,
    async runSteps(context) {
      await openPainStep(context);
      await tapMarker(context, 'lowerBack');
      await context.page.getByRole('radio', { name: context.t('common.painKind.sharp') }).tap();
    },
  },
];
