import { useEffect, useRef, useState } from 'react';

import { applyImport, undoImport } from '../../store/importActions';
import { pickImportFile, previewImport, readImportFile } from '../../store/importPreviewActions';
import { yieldToUi } from '../../store/runInSlices';
import { retryStorage } from '../../store/storageActions';
import { useAppStore } from '../../store/StoreContext';

/**
 * Runs an import. `step` is null at the start, and then one of `{ task, progress }`,
 * `{ question }`, `{ error }`, `{ plan }` and `{ receipt }`. Unmounting cancels what is not written.
 */
export function useImportFlow() {
  const store = useAppStore();
  const [step, setStep] = useState(null);
  const [fileName, setFileName] = useState('');
  const requestRef = useRef(null);
  const controllerRef = useRef(null);
  const isPickingRef = useRef(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Shows the progress of `run(options)`, and then its result as the next step. */
  async function runTask(task, run) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const onProgress = (progress) => setStep({ task, progress });
    onProgress(0);
    await yieldToUi();
    const result = await run({ onProgress, signal: controllerRef.current.signal });
    controllerRef.current = null;
    setStep(result);
  }

  function previewRequest(request, options) {
    requestRef.current = request;
    return previewImport(store, request, options);
  }

  async function chooseFile() {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const file = await pickImportFile(store);
    isPickingRef.current = false;
    if (!file) return;
    setFileName(file.name);
    await runTask('reading', async (options) => {
      const { text, error } = await readImportFile(store, file);
      return error ? { error } : previewRequest({ text, answers: {} }, options);
    });
  }

  function answerQuestion(answer) {
    const { text, answers } = requestRef.current;
    const request = { text, answers: { ...answers, [step.question.code]: answer } };
    return runTask('reading', (options) => previewRequest(request, options));
  }

  function retryPreview() {
    return runTask('reading', async (options) => {
      await retryStorage(store);
      return previewRequest(requestRef.current, options);
    });
  }

  function resetAnswers() {
    const request = { ...requestRef.current, answers: {} };
    return runTask('reading', (options) => previewRequest(request, options));
  }

  function applyPlan({ includesRoutine }) {
    return runTask('saving', (options) =>
      applyImport(store, step.plan, { ...options, includesRoutine }),
    );
  }

  function undoReceipt() {
    return runTask('undoing', async () => {
      await undoImport(store, step.receipt);
      return null;
    });
  }

  return {
    step,
    fileName,
    chooseFile,
    answerQuestion,
    resetAnswers,
    retryPreview,
    applyPlan,
    undoReceipt,
  };
}
