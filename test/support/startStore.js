import { seedStorage } from '../../dev/seedStorage';
import { createStandInServices } from '../../dev/standIns/createStandInServices';
import { createAppStore } from '../../src/store/createAppStore';
import { startApp } from '../../src/store/lifecycle';
import { createFakeStorage } from './createFakeStorage';

const stopFunctions = new Map();

afterEach(() => {
  stopFunctions.forEach((stop) => stop());
  stopFunctions.clear();
});

/** Resolves once the writes and notifier calls that are under way have ended. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Starts the store without any UI, on a storage seeded with `data`. `options` go to the stand-ins. */
export async function startStore({ data, storage = createFakeStorage(), ...options } = {}) {
  if (data) await seedStorage(storage, data);
  const store = createAppStore(createStandInServices({ storage, ...options }));
  stopFunctions.set(store, await startApp(store));
  await flushPromises();
  return store;
}

/** Closes the app and launches it again on the same phone. */
export async function restartStore(store) {
  await flushPromises();
  stopFunctions.get(store)();
  const { storage, clock, notifier } = store.services;
  return startStore({ storage: storage.reopen(), clock, notifier });
}
