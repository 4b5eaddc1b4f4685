import EncryptedStorage from 'react-native-encrypted-storage';
import type { Secrets } from '../services/secrets';

export const secrets: Secrets = {
    get: key => EncryptedStorage.getItem(key),
    set: (key, value) => EncryptedStorage.setItem(key, value),
    remove: key => EncryptedStorage.removeItem(key),
};
