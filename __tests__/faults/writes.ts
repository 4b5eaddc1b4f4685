import { openHeadlessPhone } from '../../dev/headlessPhone';
import { draftOf } from '../../src/core/userscripts/script';
import { importBookmarks } from '../../src/store/library/bookmarkFiles';
import { addBookmark, deleteBookmark } from '../../src/store/library/bookmarks';
import { createGroup } from '../../src/store/tabs/groups';
import { selectGroups, selectTab } from '../../src/store/tabs/selectors';
import { closeTabs, openTab } from '../../src/store/tabs/thunks';
import { scratchFolder } from '../support/files';
import { script } from '../support/userscript';
import { EXTRA_LIST, settled } from './launchApp';

const SITE = 'https://site.example';
const FILE = 'http://files.localhost/missing.bin';
const MODEL = { provider: 'openai', baseUrl: 'http://extra.localhost/v1', modelName: 'demo', label: '' };
const IMPORTED = Array.from({ length: 600 }, (_, i) => `<DT><A HREF="https://imported.example/${i}">Page ${i}</A>`);
const EXPORT = `<!DOCTYPE NETSCAPE-Bookmark-file-1><DL>${IMPORTED.join('\n')}</DL>`;

const bookmarksAt = async ({ storage }, host) => (await storage.bookmarks.all()).filter(b => b.url?.includes(host));
const wasVisited = async ({ storage }, host) => (await storage.history.all()).some(({ url }) => url.includes(host));
const modelOf = ({ runtime }) => runtime.assistant.models.all.value[0];
const scriptId = ({ runtime }) => runtime.userscripts.installed.value[0].id;

async function visit(app, id) {
    const url = `https://${id}.example/`;
    app.dispatch(openTab({ id, url }));
    await app.runtime.web.navigator.open({ id, incognito: false }, url);
    app.tell('attached');
    await settled();
    app.tell('committed', { url });
    await app.runtime.visits.flush();
}

/** Lends `work` another phone, which has thirty bookmarks of one host. */
async function onOtherPhone({ services }, host, work) {
    const phone = await openHeadlessPhone(scratchFolder(), { http: services.http });
    const urls = Array.from({ length: 30 }, (_, i) => `https://${host}/${i}`);
    const link = { parentId: null, isFolder: false, createdAt: 1, updatedAt: 1 };
    await phone.storage.bookmarks.put(
        urls.map((url, position) => ({ ...link, id: `${host}-${position}`, title: url, url, position })),
    );
    return work(phone.sync).finally(phone.close);
}

const connectAndSync = sync => sync.connect().then(() => sync.syncNow());

/** Each kind of write, in an order in which they can be made, and how to tell that it has been. */
export const WRITES = {
    'a setting': {
        make: ({ runtime }) => runtime.settings.change({ theme: 'dark' }),
        holds: ({ getState }) => getState().settings.theme === 'dark',
    },
    'a site’s setting': {
        make: ({ runtime }) => runtime.sites.change(SITE, false, { adblock: false }),
        holds: ({ runtime }) => !runtime.sites.of(SITE, false).adblock,
    },
    'a tab and its visit': {
        make: app => visit(app, 'kept'),
        holds: app => selectTab(app.getState(), 'kept')?.url === 'https://kept.example/' && wasVisited(app, 'kept'),
    },
    'a tab group': {
        make: async ({ dispatch }) => dispatch(createGroup({ name: 'Work', color: 'rose' }, ['kept'])) ?? settled(),
        holds: ({ getState }) =>
            selectGroups(getState()).some(({ id }) => id === selectTab(getState(), 'kept').groupId),
    },
    'closing a tab and clearing its site’s history': {
        async make(app) {
            await visit(app, 'cleared');
            await app.dispatch(closeTabs(['cleared']));
            await app.runtime.visits.clear({ site: 'cleared.example' });
        },
        holds: async app => !selectTab(app.getState(), 'cleared') && !(await wasVisited(app, 'cleared')),
    },
    'a bookmark': {
        make: ({ dispatch }) => dispatch(addBookmark({ parentId: null, title: 'Site', url: `${SITE}/` })),
        holds: async app => (await bookmarksAt(app, SITE)).length > 0,
    },
    'deleting a bookmark': {
        async make(app) {
            await app.dispatch(addBookmark({ parentId: null, title: 'Old', url: 'https://old.example/' }));
            await Promise.all((await bookmarksAt(app, 'old.')).map(({ id }) => app.dispatch(deleteBookmark(id))));
        },
        holds: async app => (await bookmarksAt(app, 'old.')).length === 0,
    },
    'an import of bookmarks': {
        make({ services, dispatch }) {
            services.documents = { pick: async () => ({ name: 'bookmarks.html', base64: btoa(EXPORT) }) };
            return dispatch(importBookmarks());
        },
        holds: async app => (await bookmarksAt(app, 'imported.')).length === IMPORTED.length,
    },
    'a rule of the user’s own': {
        make: ({ runtime }) => runtime.customRules.append('||own-ads.example^'),
        holds: app => blocks(app, 'own-ads.example'),
    },
    'a filter list': {
        make: ({ runtime }) => runtime.lists.subscribe(EXTRA_LIST),
        holds: app => blocks(app, 'extra-ads.example'),
    },
    'a userscript': {
        make: ({ runtime }) => runtime.userscripts.installed.install(draftOf(script('A', [`match ${SITE}/*`]), null)),
        holds: ({ runtime }) => runtime.userscripts.installed.value.length === 1,
    },
    'a userscript’s value': {
        make: app => app.runtime.userscripts.values.change(scriptId(app), false, [['seen', '7']]),
        holds: app => app.runtime.userscripts.values.of(scriptId(app), false).entries.get('seen') === '7',
    },
    'a model and its key': {
        make: ({ runtime }) => runtime.assistant.models.save({ ...MODEL, key: 'sk-test' }),
        holds: app => modelOf(app) && app.runtime.assistant.models.hasKey(modelOf(app)),
    },
    'a question to the assistant': {
        make: app =>
            app.runtime.assistant.chats.ask(
                { chatId: 'chat', incognito: false, text: 'Why?', page: null },
                { model: modelOf(app), promptId: null, systemText: '' },
            ),
        holds: async ({ runtime }) => (await runtime.assistant.chats.open('chat'))?.messages[0].text === 'Why?',
    },
    'merging a backup': {
        async make(app) {
            const { backup } = app.runtime.sync;
            const text = await onOtherPhone(app, 'backed-up.example', sync => sync.backup.write(['bookmarks']));
            await backup.merge(await backup.read(text), ['bookmarks']);
        },
        holds: async app => (await bookmarksAt(app, 'backed-up.')).length === 30,
    },
    'a download': {
        make: ({ runtime }) => runtime.downloads.start({ url: FILE, pageUrl: null, incognito: false }),
        holds: ({ runtime }) => runtime.downloads.all.value.some(({ url }) => url === FILE),
    },
    'a sync': {
        async make(app) {
            await onOtherPhone(app, 'synced.example', connectAndSync);
            await connectAndSync(app.runtime.sync);
        },
        holds: async app => (await bookmarksAt(app, 'synced.')).length === 30,
    },
};

export function blocks({ runtime }, host) {
    return runtime.blocker.engine.value.match(`http://${host}/a.js`, `${SITE}/`, 'script')?.blocked === true;
}

/** Those of the named writes that the app does not show. */
export async function missingFrom(app, names = Object.keys(WRITES)) {
    const held = await Promise.all(names.map(name => WRITES[name].holds(app)));
    return names.filter((_, i) => !held[i]);
}
