/** Returns a service whose `methodNames` only append `{ method, args }` to its `calls` array. */
export function createRecorder(methodNames) {
  const recorder = { calls: [] };
  for (const method of methodNames) {
    recorder[method] = async (...args) => {
      recorder.calls.push({ method, args });
    };
  }
  return recorder;
}
