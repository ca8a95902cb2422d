import { generateDemoHistory } from '../../../dev/demoHistory';
import { buildEmptyData, EXPORTED_AT, restoreInto } from './backupSupport';

test('restores five months of history into an empty app', () => {
  const data = generateDemoHistory({ now: Date.parse(EXPORTED_AT) });

  const restored = restoreInto(buildEmptyData(), data).data;

  expect(restored).toEqual({
    ...data,
    settings: { ...data.settings, lastExportedAt: EXPORTED_AT },
  });
});
