import { parseRows } from '../support/builders';
import { buildPerformance, buildPlan } from '../support/planInput';

const SHARP_SHOULDER = [{ zone: 'shoulder', kind: 'sharp' }];

test('sets aside an exercise that loads a zone with sharp pain, without a jump', () => {
  expect(buildPlan({ history: ['60×12,12,12'], pains: SHARP_SHOULDER })).toMatchObject({
    isSetAside: true,
    jumpRows: null,
    reason: { code: 'setAside', params: { zones: ['shoulder'] } },
  });
});

test('keeps an upper back exercise when the lower back hurts', () => {
  const pains = [{ zone: 'lowerBack', kind: 'sharp' }];

  expect(buildPlan({ pains, exercise: { loadZones: ['upperBack'] } })).toMatchObject({
    isSetAside: false,
    trainLightRows: null,
  });
});

test('only adds a caution for dull pain', () => {
  const pains = [{ zone: 'shoulder', kind: 'dull' }];

  expect(buildPlan({ history: ['60×10,9,8'], pains })).toMatchObject({
    rows: parseRows('60×10,9,8'),
    isSetAside: false,
    cautionZones: ['shoulder'],
  });
});

describe('Train light', () => {
  const getLightRows = (options) => buildPlan({ pains: SHARP_SHOULDER, ...options }).trainLightRows;

  test('halves the weight at the top of the rep range', () => {
    expect(getLightRows({ history: ['100×10,9,8'] })).toEqual(parseRows('50×12,12,12'));
  });

  test('rounds a tie down: half of 62.5 is 30', () => {
    expect(getLightRows({ history: ['62.5×8,8,8'] })[0].weight).toBe(30);
  });

  test('halves the baseline, not the red weight, for the sets of a red day', () => {
    const item = { repMin: 3, repMax: 5 };

    expect(getLightRows({ history: ['180×5,5,5'], light: 'red', item })).toEqual(
      parseRows('90×5,5'),
    );
  });

  test('halves the reps of a bodyweight exercise', () => {
    const exercise = { equipment: 'bodyweight' };

    expect(getLightRows({ history: ['0×8,7,6'], exercise })).toEqual(parseRows('0×4,3,3'));
  });

  test('halves the added load of a bodyweight exercise and keeps at least one rep', () => {
    const exercise = { equipment: 'bodyweight' };

    expect(getLightRows({ history: ['10×4,2,1'], exercise })).toEqual(parseRows('5×2,1,1'));
  });

  test('halves the reps and adds one increment of assistance', () => {
    const exercise = { isAssisted: true, increment: 5 };

    expect(getLightRows({ history: ['30×8,8,8'], exercise })).toEqual(parseRows('35×4,4,4'));
  });

  test('halves the reps where a 5 lb dumbbell cannot get lighter', () => {
    const history = [buildPerformance('5×8,8,8', { unit: 'lb' })];
    const exercise = { equipment: 'dumbbell', unit: 'lb' };

    expect(getLightRows({ history, exercise })).toEqual(parseRows('5×4,4,4'));
  });
});
