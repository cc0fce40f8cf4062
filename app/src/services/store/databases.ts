import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Databases } from './platform';

export const databases: Databases = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      exec: (script) => database.execAsync(script),
      run: async (sql, params) => void (await database.runAsync(sql, params)),
      all: (sql, params) => database.getAllAsync(sql, params),
      close: () => database.closeAsync(),
    };
  },

  async remove(name) {
    // On a phone, deleting a database that does not exist is an error. Opening it makes it exist.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};
