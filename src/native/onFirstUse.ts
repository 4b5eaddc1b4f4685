// Metro loads a named import where it is first used, but a default import at once. These libraries start their native
// modules as they load, which the first screen should not wait for.

import type Speech from '@mhpdev/react-native-speech';
import type BlobUtil from 'react-native-blob-util';
import type Notifications from 'react-native-notify-kit';

export function fileSystem(): typeof BlobUtil.fs {
    return require('react-native-blob-util').default.fs;
}

export function notifications(): typeof Notifications {
    return require('react-native-notify-kit').default;
}

export function speechEngine(): typeof Speech {
    return require('@mhpdev/react-native-speech').default;
}
