import { revertImport } from '../importExport/revertImport';
import { replanActiveSession } from './activeSession';
import { previewImport } from './importPreviewActions';
import { addDays } from './routineActions';
import { selectData } from './selectors';
import { replaceData } from './storageActions';
import { showToast } from './toastActions';

const RECORD_COLLECTIONS = ['exercises', 'routineDays', 'checkIns', 'sessions'];

function isPlanCurrent(store, { baseData }) {
  return RECORD_COLLECTIONS.every((name) => store.getState()[name] === baseData[name]);
}

/**
 * Adds `days` and links each to the imported session that last trained it. The due day then holds
 * for a day that the file does not name, and after a rename.
 */
function addSuggestedRoutine(store, days) {
  const dayIds = addDays(store, days);
  const dayIdsByStart = new Map(days.map((day, index) => [day.lastStartedAt, dayIds[index]]));
  const linkSession = (session) =>
    session.source === 'import' && dayIdsByStart.has(session.startedAt)
      ? { ...session, routineDayId: dayIdsByStart.get(session.startedAt) }
      : session;
  store.setState(({ sessions }) => ({ sessions: sessions.map(linkSession) }));
  return dayIds;
}

async function writePlan(store, plan, { includesRoutine, previousSettings }) {
  replaceData(store, { ...plan.data, settings: store.getState().settings });
  const hasRoutine = includesRoutine && plan.suggestedRoutine.length > 0;
  const suggestedDayIds = hasRoutine ? addSuggestedRoutine(store, plan.suggestedRoutine) : [];
  replanActiveSession(store);

  const before = { ...plan.baseData, settings: previousSettings ?? store.getState().settings };
  const after = selectData(store.getState());
  const isSaved = await store.repository.flush();
  return { kind: plan.kind, added: plan.added, suggestedDayIds, isSaved, before, after };
}

/**
 * Applies a `plan` of `previewImport`, with its suggested routine if `includesRoutine`. Resolves to
 * null when `signal` cancels it before the write, to `{ error }`, or to `{ receipt }`:
 * `{ kind, added, suggestedDayIds, isSaved, before, after }`.
 */
export async function applyImport(store, plan, options = {}) {
  if (options.signal?.aborted) return null;
  if (!isPlanCurrent(store, plan)) {
    const result = await previewImport(store, plan.request, options);
    return result?.plan ? applyImport(store, result.plan, options) : result;
  }
  if (plan.preview.isSettingsRestored && !options.previousSettings) {
    // Settings are stored first: once a record is stored, a repeated restore leaves them alone.
    const previousSettings = store.getState().settings;
    store.setState({ settings: plan.data.settings });
    await store.repository.flush();
    return applyImport(store, plan, { previousSettings });
  }
  return { receipt: await writePlan(store, plan, options) };
}

/** Reverts the import of a `receipt` of `applyImport`. */
export async function undoImport(store, { before, after }) {
  replaceData(store, revertImport({ before, after, current: selectData(store.getState()) }));
  replanActiveSession(store);
  if (await store.repository.flush()) {
    showToast(store, { type: 'success', messageKey: 'import.undo.done' });
  }
}
