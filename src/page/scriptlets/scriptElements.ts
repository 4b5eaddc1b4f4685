interface PolicyFactory {
    createPolicy(name: string, rules: { createScript(text: string): string }): { createScript(text: string): string };
}

/** Sets a node's text. Under Trusted Types, a script takes text only through a policy. */
export function setText(node: Node, text: string): void {
    try {
        node.textContent = text;
    } catch {
        const { trustedTypes } = window as unknown as { trustedTypes: PolicyFactory };
        const policy = trustedTypes.createPolicy(`p${Math.random()}`, { createScript: source => source });
        node.textContent = policy.createScript(text);
    }
}

/** The web view can run nothing in a subframe that has started, so the frame's CSP has the last word on this. */
export function runLate(source: string): void {
    const script = document.createElement('script');
    script.nonce = document.querySelector<HTMLElement>('script[nonce]')?.nonce ?? '';
    setText(script, source);
    (document.documentElement ?? document).append(script);
    script.remove();
}
