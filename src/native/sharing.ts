import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { Sharing } from '../services/sharing';

export const sharing: Sharing = {
    copy: async text => Clipboard.setString(text),
    paste: () => Clipboard.getString(),
    async share(message) {
        await Share.share({ message });
    },
};
