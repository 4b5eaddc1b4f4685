import { Component, type ReactNode } from 'react';

interface CrashGuardProps {
    children: ReactNode;
    onCrash(error: unknown): void;
    renderFallback(retry: () => void): ReactNode;
}

/** Shows a way back in place of a screen that failed to render. */
export class CrashGuard extends Component<CrashGuardProps, { hasCrashed: boolean }> {
    state = { hasCrashed: false };

    static getDerivedStateFromError(): { hasCrashed: boolean } {
        return { hasCrashed: true };
    }

    componentDidCatch(error: unknown): void {
        this.props.onCrash(error);
    }

    render(): ReactNode {
        const { children, renderFallback } = this.props;
        return this.state.hasCrashed ? renderFallback(() => this.setState({ hasCrashed: false })) : children;
    }
}
