import type { IconName } from '../../constants/icons';
import { type FileKind, kindOf } from '../../core/downloads/fileName';

const KIND_ICONS: Record<FileKind, IconName> = {
    archive: 'archive',
    audio: 'music',
    document: 'file',
    image: 'image',
    video: 'video',
    other: 'file',
};

export function kindIcon(fileName: string): IconName {
    return KIND_ICONS[kindOf(fileName)];
}
