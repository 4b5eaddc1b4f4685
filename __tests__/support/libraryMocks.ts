import { NativeModules, TurboModuleRegistry } from 'react-native';
import { nativeSide } from './nativeSide';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-device-info', () => require('react-native-device-info/jest/react-native-device-info-mock'));
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));

// It ships no mock, and has the calls of async-storage.
jest.mock('react-native-encrypted-storage', () =>
    require('@react-native-async-storage/async-storage/jest').createAsyncStorage('keystore'),
);

// op-sqlite ships no mock, so its calls go to real SQLite.
jest.mock('@op-engineering/op-sqlite', () => ({
    open({ name }) {
        const { Sqlite } = require('../../dev/host/sqlite');
        const database = new Sqlite(require('./files').scratchFolder()).open(name);
        return {
            execute: async (...args) => ({ rows: await database.query(...args) }),
            executeBatch: database.transact,
        };
    },
}));

// Its package does not export its mock, which puts itself in place.
require('../../node_modules/@react-native-google-signin/google-signin/jest/build/jest/setup.js');

// Its mock leaves out the module that sends the battery's events.
NativeModules.RNDeviceInfo = nativeSide('RNDeviceInfo');

NativeModules.ReactNativeBiometrics = nativeSide('ReactNativeBiometrics');

const { getEnforcing } = TurboModuleRegistry;
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockImplementation(name =>
    /^(Winnow|RNCWebView|RNDocumentPicker)/.test(name) ? nativeSide(name) : getEnforcing(name),
);
