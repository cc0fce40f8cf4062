// Stand-ins for the phone's native modules. Everything above them is the app's own code.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }] }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: () => null }));
jest.mock('../../src/services/textReader/page/ReaderPage', () => ({ __esModule: true, default: () => null }));

// Node's build of axios, since there is no XMLHttpRequest here.
jest.mock('axios', () => require('../../../node_modules/axios/dist/node/axios.cjs'));

jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (name) => {
      // The real module refuses any other name.
      expect(name).toMatch(/^[\w.-]+$/);
      return secrets.get(name) ?? null;
    },
    setItemAsync: async (name, value) => void secrets.set(name, value),
    deleteItemAsync: async (name) => void secrets.delete(name),
  };
});

jest.mock('expo-sqlite', () => {
  const Sqlite = require('better-sqlite3');
  const databases = new Map();
  const bind = (params) => params.map((value) => (ArrayBuffer.isView(value) ? Buffer.from(value) : value));
  return {
    deleteDatabaseAsync: async (name) => void databases.delete(name),
    async openDatabaseAsync(name) {
      const database = databases.get(name) ?? new Sqlite(':memory:');
      databases.set(name, database);
      return {
        execAsync: async (script) => database.exec(script),
        runAsync: async (sql, params) => database.prepare(sql).run(bind(params)),
        getAllAsync: async (sql, params) => database.prepare(sql).all(bind(params)),
        closeAsync: async () => {},
      };
    },
  };
});

jest.mock('expo-camera', () => {
  const { createElement } = require('react');
  const { View } = require('react-native');
  return {
    CameraView: (props) => createElement(View, { ...props, testID: 'camera' }),
    useCameraPermissions: jest.fn(),
  };
});
