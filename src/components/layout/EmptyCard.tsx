import type { ReactElement } from 'react';
import { Card } from './Card';
import { Message, type MessageProps } from './Message';

/** Stands in for an empty list: what it is for, and how to start. */
export function EmptyCard(props: MessageProps): ReactElement {
    return (
        <Card>
            <Message {...props} />
        </Card>
    );
}
