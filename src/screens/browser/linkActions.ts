import type { IconName } from '../../constants/icons';
import { isWebUrl } from '../../core/address/url';
import { isMadeByPage } from '../../core/downloads/download';
import { idsOf } from '../../core/layout';
import type { Tab } from '../../core/tabs/tab';
import { copyLink, shareLink } from '../../store/privacy/links';
import { openInSplit } from '../../store/tabs/split';
import { type NewTab, openInBackground, openTab } from '../../store/tabs/thunks';
import type { ActionContext } from './actions';

/** What was long-pressed: a link, an image, or an image inside a link. */
export interface LinkTarget {
    tab: Tab;
    linkUrl: string | null;
    imageUrl: string | null;
}

export interface LinkContext extends ActionContext {
    tab: Tab;
    /** The address of the action's subject. */
    url: string;
}

export interface LinkAction {
    icon: IconName;
    /** The action is offered only where the target has this address. */
    subject: 'linkUrl' | 'imageUrl';
    isOffered?(url: string, tab: Tab): boolean;
    run(context: LinkContext): unknown;
}

function childOf({ id, groupId, incognito }: Tab, url: string): NewTab {
    return { url, openerId: id, groupId, incognito };
}

const DOWNLOADING: Omit<LinkAction, 'subject'> = {
    icon: 'download',
    isOffered: url => isWebUrl(url) || isMadeByPage(url),
    run: ({ runtime, tab, url }) => runtime.downloadOffers.offerLink(tab.id, url),
};

const REGISTRY = {
    openInNewTab: {
        icon: 'newTab',
        subject: 'linkUrl',
        isOffered: isWebUrl,
        run: ({ dispatch, tab, url }) => dispatch(openTab(childOf(tab, url))),
    },
    openInBackground: {
        icon: 'backgroundTab',
        subject: 'linkUrl',
        isOffered: isWebUrl,
        run: ({ dispatch, tab, url }) => dispatch(openInBackground(childOf(tab, url))),
    },
    openInIncognito: {
        icon: 'incognito',
        subject: 'linkUrl',
        isOffered: (url, tab) => isWebUrl(url) && !tab.incognito,
        run: ({ dispatch, url }) => dispatch(openTab({ url, incognito: true })),
    },
    openInSplit: {
        icon: 'split',
        subject: 'linkUrl',
        isOffered: isWebUrl,
        run: ({ dispatch, tab, url }) => dispatch(openInSplit(childOf(tab, url))),
    },
    copyLink: {
        icon: 'copy',
        subject: 'linkUrl',
        run: ({ dispatch, url }) => dispatch(copyLink(url)),
    },
    shareLink: {
        icon: 'share',
        subject: 'linkUrl',
        run: ({ dispatch, url }) => dispatch(shareLink(url)),
    },
    openImage: {
        icon: 'image',
        subject: 'imageUrl',
        isOffered: isWebUrl,
        run: ({ dispatch, tab, url }) => dispatch(openTab(childOf(tab, url))),
    },
    copyImageAddress: {
        icon: 'copy',
        subject: 'imageUrl',
        isOffered: isWebUrl,
        run: ({ dispatch, url }) => dispatch(copyLink(url)),
    },
    shareImage: {
        icon: 'share',
        subject: 'imageUrl',
        isOffered: isWebUrl,
        run: ({ dispatch, url }) => dispatch(shareLink(url)),
    },
    downloadLink: { ...DOWNLOADING, subject: 'linkUrl' },
    saveImage: { ...DOWNLOADING, subject: 'imageUrl' },
} satisfies Record<string, LinkAction>;

export type LinkActionId = keyof typeof REGISTRY;

/** Everything that the long-press menu can hold. Each is labelled by `browser.linkActions`. */
export const LINK_ACTIONS: Record<LinkActionId, LinkAction> = REGISTRY;

export const LINK_MENU_RULES = { all: idsOf(LINK_ACTIONS) };
