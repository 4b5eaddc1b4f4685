import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { PageViewProps } from '../../../src/services/webView';
import type { Viewport } from '../../protocol';
import type { HostLink } from '../connectToHost';
import { forwardInput } from './forwardInput';

interface RemotePageProps extends PageViewProps {
    link: HostLink;
}

const GLASS: CSSProperties = { flex: 1, overflow: 'hidden', background: '#fff', outline: 0, touchAction: 'none' };
const PICTURE: CSSProperties = { position: 'absolute', width: '100%', pointerEvents: 'none', userSelect: 'none' };

/** Shows a page that runs in the host's Chromium, and passes input to it. The page ends when this unmounts. */
export function RemotePage({ link, tabId, profile, popupId, visible }: RemotePageProps): ReactElement {
    const glass = useRef<HTMLDivElement>(null);
    const picture = useRef<HTMLImageElement>(null);
    const size = useRef({ width: 390, height: 680 });

    // On the web a screen that another covers has no size, while on the phone it keeps its own.
    const measure = useEffectEvent((): Viewport => {
        if (glass.current?.clientHeight) {
            size.current = { width: glass.current.clientWidth, height: glass.current.clientHeight };
        }
        return { ...size.current, visible };
    });

    useEffect(() => {
        const { views } = link.host;
        const stopPainting = link.pictures.on(tabId, jpeg =>
            picture.current?.setAttribute('src', `data:image/jpeg;base64,${jpeg}`),
        );
        const stopInput = forwardInput(glass.current as HTMLElement, input => views.input(tabId, input));
        void views.mount({ tabId, profile, popupId }, measure());
        return () => {
            stopPainting();
            stopInput();
            void views.unmount(tabId);
        };
    }, [link, tabId, profile, popupId]);

    useEffect(() => {
        const resize = (): unknown => link.host.views.resize(tabId, measure());
        const observer = new ResizeObserver(resize);
        observer.observe(glass.current as HTMLElement);
        resize();
        return () => observer.disconnect();
    }, [link, tabId, visible]);

    return (
        <div ref={glass} data-tab={tabId} data-visible={visible} tabIndex={visible ? 0 : undefined} style={GLASS}>
            <img ref={picture} alt="" style={PICTURE} />
        </div>
    );
}
