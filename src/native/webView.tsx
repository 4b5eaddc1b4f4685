import { type ReactElement, useEffect } from 'react';
import { WebView as SystemWebView } from 'react-native-webview';
import type { PageViewProps, WebView, WebViewCapabilities } from '../services/webView';
import type { Question, QuestionKind, WebViewEvents } from '../services/webViewClient';
import NativeWebView from './specs/NativeWinnowWebView';

/** The library wraps a lone name in a list only on iOS. Android casts it to one, and would crash. */
const NO_DETECTORS: 'none'[] = ['none'];

/** With a `tabId`, the patched library hands its view to our own native code, and none of its events fire. */
function PageView({ tabId, profile, popupId, visible }: PageViewProps): ReactElement {
    useEffect(() => {
        NativeWebView.setVisible(tabId, visible);
        return () => NativeWebView.setVisible(tabId, false);
    }, [tabId, visible]);
    return (
        <SystemWebView
            tabId={tabId}
            profile={profile ?? undefined}
            popupId={popupId ?? undefined}
            allowsInlineMediaPlayback
            allowsPictureInPictureMediaPlayback
            allowsAirPlayForMediaPlayback
            // Left on, each view puts back the status bar's style of its own first moment whenever a window appears.
            autoManageStatusBarEnabled={false}
            dataDetectorTypes={NO_DETECTORS}
            geolocationEnabled
            javaScriptCanOpenWindowsAutomatically
            thirdPartyCookiesEnabled={false}
        />
    );
}

export const webView: WebView = {
    capabilities: () => NativeWebView.capabilities() as Promise<WebViewCapabilities>,
    PageView,
    commands: NativeWebView,
    connect(client) {
        NativeWebView.onSignal(({ kind, questionId, body }) => {
            if (questionId) {
                client.ask(kind as QuestionKind, body as Question<QuestionKind>, answer =>
                    NativeWebView.answer(questionId, answer),
                );
            } else {
                client.notify(kind as keyof WebViewEvents, body as WebViewEvents[keyof WebViewEvents]);
            }
        });
    },
};
