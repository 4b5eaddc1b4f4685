import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import './support/files';
import { nativeSide } from './support/nativeSide';

const PATIENCE = { timeout: 60_000 };
const webView = nativeSide('WinnowWebView');
const http = nativeSide('WinnowHttp');

const LATER_LIBRARIES =
    /node_modules\/(@gorhom\/bottom-sheet|@mhpdev|@noble|@shopify|diff|html5parser|markdown-parser|qr|react-native-(blob-util|notify-kit|vision-camera))\//;
const LATER_SCREENS = /src\/screens\/.*(Sheet|(?<!Browser)Screen)\.tsx$/;

// The app has no way to stop, and its daily timers would keep Jest waiting.
const timers = [];
const startTimer = setTimeout;
global.setTimeout = (...args) => timers[timers.push(startTimer(...args)) - 1];
afterAll(() => timers.forEach(clearTimeout));

function signal(kind, body, questionId = '') {
    return act(async () => webView.onSignal.mock.calls[0][0]({ kind, body, questionId }));
}

test('the phone’s own entry loads only its first screen, opens a page and answers for its requests', async () => {
    webView.capabilities.mockResolvedValue({
        blocking: 'requestHook',
        scriptsByOrigin: true,
        userAgent: 'wv Chrome/150.1',
    });
    nativeSide('WinnowShell').takeHandovers.mockResolvedValue([]);
    nativeSide('WinnowShell').sinceBoot.mockImplementation(() => performance.now());
    const unread = new Set();
    http.send.mockImplementation(async id => unread.add(id) && { status: 200, headers: {} });
    http.readText.mockImplementation(async id => (unread.delete(id) ? '||ads.example^\n' : null));
    const register = jest.spyOn(AppRegistry, 'registerComponent');

    require('../index');
    const Root = register.mock.calls[0][1]();
    render(<Root />);

    const address = await screen.findByLabelText('Search or type an address', {}, PATIENCE);
    const loaded = Object.keys(require.cache).map(path => path.replaceAll('\\', '/'));
    expect(loaded).toContainEqual(expect.stringContaining('BrowserScreen'));
    expect(loaded.filter(path => LATER_LIBRARIES.test(path) || LATER_SCREENS.test(path))).toEqual([]);
    await screen.findByText(/rules from 7 lists/, {}, PATIENCE);
    expect(http.send.mock.calls[0][1].url).toBe('https://easylist.to/easylist/easylist.txt');
    fireEvent(address, 'focus');
    const editor = await screen.findByLabelText('Search or type an address', {}, PATIENCE);
    fireEvent.changeText(editor, 'example.org');
    fireEvent(editor, 'submitEditing');

    const view = await waitFor(() => screen.UNSAFE_getByType('RNCWebView'), PATIENCE);
    const { tabId } = view.props;
    expect(view.props).toMatchObject({ messagingEnabled: false, incognito: undefined, newSource: undefined });
    await signal('attached', { tabId });
    await waitFor(() => expect(webView.load).toHaveBeenCalledWith(tabId, 'https://example.org/'), PATIENCE);
    expect(webView.configure.mock.calls[0][1]).toMatchObject({ filtering: true, thirdPartyCookies: false });

    const request = { tabId, profile: null, isMainFrame: false, headers: { referer: 'https://example.org/' } };
    await signal('committed', { tabId, url: 'https://example.org/' });
    await signal('request', { ...request, url: 'https://ads.example/a.js' }, 'ad');
    await signal('request', { ...request, url: 'https://example.org/a.js' }, 'own');
    expect(webView.answer.mock.calls).toEqual([
        ['ad', { action: 'block' }],
        ['own', { action: 'allow' }],
    ]);
    expect(await screen.findByLabelText('1 request blocked', {}, PATIENCE)).toBeOnTheScreen();
}, 400_000);
