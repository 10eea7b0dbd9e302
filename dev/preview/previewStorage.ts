import { clear, createStore } from 'idb-keyval';

import type { KeyValueStorage } from '../standIns/keyValueStorage';

/** The `scenario` query parameter, or null for a fresh install. */
export const scenarioName = new URLSearchParams(location.search).get('scenario');

/** Each scenario is a separate phone, with its own stored data. */
export const storageNamespace = `snagwren.${scenarioName ?? ''}.`;

export const databaseStore = createStore(`${storageNamespace}database`, 'entries');
export const filesStore = createStore(`${storageNamespace}files`, 'entries');

export const previewStorage: KeyValueStorage = {
  getItem: (key) => localStorage.getItem(storageNamespace + key),
  setItem(key, value) {
    localStorage.setItem(storageNamespace + key, value);
  },
};

export async function clearPreviewStorage(): Promise<void> {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith(storageNamespace)) localStorage.removeItem(key);
  }
  await Promise.all([clear(databaseStore), clear(filesStore)]);
}
