import type { ComponentType } from 'react';
import type { IconName } from '../../constants/icons';
import { idsOf } from '../../core/layout';
import { WeeklyCountCard } from '../blocker/WeeklyCountCard';
import { RecentBookmarks } from '../bookmarks/RecentBookmarks';
import { Shortcuts } from './Shortcuts';

/** All that the new tab page can show below its search box. Each is labelled by `customise.sections`. */
export const SECTIONS = {
    shortcuts: { icon: 'shortcuts', Content: Shortcuts },
    bookmarks: { icon: 'bookmark', Content: RecentBookmarks },
    blocked: { icon: 'shield', Content: WeeklyCountCard },
} satisfies Record<string, { icon: IconName; Content: ComponentType }>;

export const SECTION_RULES = { all: idsOf(SECTIONS) };
