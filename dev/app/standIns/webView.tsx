import type { WebView } from '../../../src/services/webView';
import type { HostLink } from '../connectToHost';
import { RemotePage } from './RemotePage';

export function createWebView(link: HostLink, lacks: string[]): WebView {
    const switchedOff = Object.fromEntries(lacks.map(name => [name, false]));
    return {
        capabilities: async () => ({ ...(await link.host.views.capabilities()), ...switchedOff }),
        PageView: props => <RemotePage {...props} link={link} />,
        commands: link.host.commands,
        connect: link.setClient,
    };
}
