import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import { Row } from '../layout/Row';
import { Rows } from '../layout/Rows';
import { Sheet } from './Sheet';
import { SheetHeading } from './SheetHeading';

export interface Choice {
    title: string;
    detail?: string;
    icon?: IconName;
    checked?: boolean;
    destructive?: boolean;
    onPress(): unknown;
}

interface ChoiceSheetProps {
    title: string;
    detail?: string;
    choices: Choice[];
    onClose(): void;
}

/** A sheet of actions or options. It closes first, so that a choice can open the next dialog. */
export function ChoiceSheet({ title, detail, choices, onClose }: ChoiceSheetProps): ReactElement {
    return (
        <Sheet label={title} onClose={onClose}>
            <SheetHeading title={title} detail={detail} />
            <Rows>
                {choices.map(({ destructive, onPress, ...row }, i) => (
                    <Row
                        key={i}
                        {...row}
                        iconTone={destructive ? 'danger' : undefined}
                        trailing={null}
                        onPress={() => {
                            onClose();
                            onPress();
                        }}
                    />
                ))}
            </Rows>
        </Sheet>
    );
}
