import type { ReactElement, ReactNode } from 'react';
import type { WinnowApp } from '../../../src/createApp';
import type { Phone } from '../phone';

export interface PanelProps {
    app: WinnowApp;
    phone: Phone;
}

interface GroupProps {
    title: string;
    children: ReactNode;
}

/** A few of the panel's controls under a heading. */
export function Group({ title, children }: GroupProps): ReactElement {
    return (
        <section>
            <h2>{title}</h2>
            <div>{children}</div>
        </section>
    );
}
