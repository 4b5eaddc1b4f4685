import EncryptedStorage from 'react-native-encrypted-storage';
import type { Secrets } from '../services/secrets';

export const secrets: Secrets = {
    // On iOS a missing value arrives as undefined, whatever the library's types say.
    get: async key => (await EncryptedStorage.getItem(key)) ?? null,
    set: (key, value) => EncryptedStorage.setItem(key, value),
    remove: key => EncryptedStorage.removeItem(key),
};
