/** Creates a file service. `sharedFiles` lists every shared file. */
export function createStandInFiles() {
  const queuedFiles = [];
  const sharedFiles = [];
  let isFailing = false;

  function throwIfFailing(method) {
    if (isFailing) throw new Error(`Simulated failure of ${method}`);
  }

  return {
    /** Gives the next queued file, or null (a cancelled picker) when the queue is empty. */
    async pickFile() {
      throwIfFailing('pickFile');
      return queuedFiles.shift() ?? null;
    },
    async shareFile(file) {
      throwIfFailing('shareFile');
      sharedFiles.push(file);
    },
    async deletePickedFiles() {
      throwIfFailing('deletePickedFiles');
    },
    async deleteCachedFiles() {
      throwIfFailing('deleteCachedFiles');
    },

    sharedFiles,
    /** Queues a file with `text` (as UTF-8) or `bytes`. `size` overrides the reported size. */
    queueFile({ name, text, bytes = new TextEncoder().encode(text), size = bytes.length }) {
      async function readBytes() {
        throwIfFailing('readBytes');
        return bytes;
      }
      queuedFiles.push({ name, size, readBytes });
    },
    /** While `value` is true, every method of the service rejects. */
    setFailing(value) {
      isFailing = value;
    },
  };
}
