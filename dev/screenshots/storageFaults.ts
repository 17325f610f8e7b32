import type { Page } from 'playwright-core';
import type { Services } from '../../src/platform/services';

/** The preview keeps each storage in the IndexedDB database of the same name. */
type StorageName = keyof Services['storage'];

/** Makes every write to `storageName` fail as on a full disk, until the app restarts. */
export function failStorageWrites(page: Page, storageName: StorageName) {
  return page.evaluate(databaseName => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (this.transaction.db.name === databaseName) {
        throw new DOMException(`Database "${databaseName}" is full.`, 'QuotaExceededError');
      }
      return put.apply(this, args);
    };
  }, storageName);
}

/** Makes `storageName` store values that are not valid JSON, until the app restarts. */
export function corruptStorageWrites(page: Page, storageName: StorageName) {
  return page.evaluate(databaseName => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      return put.call(this, this.transaction.db.name === databaseName ? '{' : value, key);
    };
  }, storageName);
}
