// Run by gjs. It drives WebKitGTK as ios/Winnow/WebView drives WKWebView, and speaks in lines of JSON.
imports.gi.versions.Gtk = '3.0';
imports.gi.versions.WebKit2 = '4.1';
const { Gio, GLib, Gtk, JavaScriptCore, WebKit2: WebKit } = imports.gi;

const [storeFolder, proxy] = ARGV;
const ISOLATED_WORLD = 'winnow';

Gtk.init(null);
for (const method of ['save', 'load', 'remove', 'fetch_identifiers']) {
    Gio._promisify(WebKit.UserContentFilterStore.prototype, method);
}
Gio._promisify(WebKit.WebView.prototype, 'call_async_javascript_function');

const store = WebKit.UserContentFilterStore.new(storeFolder);
const context = WebKit.WebContext.new_ephemeral();
// Every request goes to the test's own server, whatever host it names.
context
    .get_website_data_manager()
    .set_network_proxy_settings(WebKit.NetworkProxyMode.CUSTOM, WebKit.NetworkProxySettings.new(proxy, null));

const tabs = new Map();
const waiting = new Map();
const send = message => print(JSON.stringify(message));

function hold(settle) {
    const id = GLib.uuid_string_random();
    waiting.set(id, settle);
    return id;
}

function mount(tabId, bridgeWorld) {
    const content = new WebKit.UserContentManager();
    const view = new WebKit.WebView({ web_context: context, user_content_manager: content });
    const window = new Gtk.Window({ default_width: 390, default_height: 760, child: view });
    const tell = (event, body) => send({ event, body: { tabId, ...body } });
    tabs.set(tabId, { content, view, window, scripts: [] });
    window.show_all();

    content.register_script_message_handler_with_reply('winnowBridge', bridgeWorld === 'page' ? null : ISOLATED_WORLD);
    content.connect('script-message-with-reply-received::winnowBridge', (_, value, reply) => {
        const scope = value.get_context();
        const messageId = hold(data => reply.return_value(JavaScriptCore.Value.new_string(scope, data)));
        // GTK does not say which frame or world a message is from, as iOS does.
        const origin = WebKit.SecurityOrigin.new_for_uri(view.uri).to_string() ?? 'null';
        tell('message', { messageId, origin, isMainFrame: true, world: bridgeWorld, data: value.to_string() });
        return true;
    });
    view.connect('load-changed', (_, stage) => {
        if (stage === WebKit.LoadEvent.COMMITTED) {
            tell('committed', { url: view.uri });
        } else if (stage === WebKit.LoadEvent.FINISHED) {
            tell('progressed', { progress: 1 });
        }
    });
    tell('attached');
}

function userScript({ source, world }) {
    const when = [WebKit.UserContentInjectedFrames.ALL_FRAMES, WebKit.UserScriptInjectionTime.START];
    return world === 'page'
        ? WebKit.UserScript.new(source, ...when, null, null)
        : WebKit.UserScript.new_for_world(source, ...when, ISOLATED_WORLD, null, null);
}

const commands = {
    mount,
    async configure(tabId, { filtering, ruleLists }) {
        const tab = tabs.get(tabId);
        tab.ruleLists = ruleLists;
        const filters = await Promise.all((filtering ? ruleLists : []).map(id => store.load(id, null)));
        if (tab.ruleLists === ruleLists) {
            tab.content.remove_all_filters();
            filters.forEach(filter => tab.content.add_filter(filter));
        }
    },
    changeScripts(tabId, add, removeIds) {
        const tab = tabs.get(tabId);
        tab.scripts = [...tab.scripts, ...add].filter(script => !removeIds.includes(script.id));
        tab.content.remove_all_scripts();
        tab.scripts.forEach(script => tab.content.add_script(userScript(script)));
    },
    load: (tabId, url) => tabs.get(tabId).view.load_uri(url),
    reload: tabId => tabs.get(tabId).view.reload(),
    run: (tabId, source) => tabs.get(tabId).view.evaluate_javascript(source, -1, null, null, null, null),
    async evaluate(tabId, expression) {
        const body = `return JSON.stringify((await (${expression})) ?? null)`;
        const value = await tabs.get(tabId).view.call_async_javascript_function(body, -1, null, null, null, null);
        return JSON.parse(value.to_string());
    },
    reply(messageId, data) {
        waiting.get(messageId)?.(data);
        waiting.delete(messageId);
    },
    storedRuleLists: async () => (await store.fetch_identifiers(null)) ?? [],
    compileRuleList: async (id, json) => void (await store.save(id, new TextEncoder().encode(json), null)),
    removeRuleList: async id => void (await store.remove(id, null)),
};

async function carryOut({ id, command, args }) {
    try {
        send({ id, result: await commands[command](...args) });
    } catch (error) {
        send({ id, error: `${command}: ${error.message}` });
    }
}

const input = new Gio.DataInputStream({ base_stream: new Gio.UnixInputStream({ fd: 0 }), buffer_size: 1 << 20 });
(function readNext() {
    input.read_line_async(GLib.PRIORITY_DEFAULT, null, (_, read) => {
        const [line] = input.read_line_finish_utf8(read);
        if (line === null) {
            Gtk.main_quit();
        } else {
            carryOut(JSON.parse(line));
            readNext();
        }
    });
})();
Gtk.main();
