import type { ReactElement } from 'react';
import type { IconName } from '../../constants/icons';
import { Switch } from '../controls/Switch';
import { Row } from './Row';

interface SwitchRowProps {
    icon: IconName;
    title: string;
    detail?: string;
    value: boolean;
    disabled?: boolean;
    onChange(value: boolean): unknown;
}

/** A row whose switch is named by its title. */
export function SwitchRow({ icon, title, detail, ...control }: SwitchRowProps): ReactElement {
    return <Row icon={icon} title={title} detail={detail} trailing={<Switch label={title} {...control} />} />;
}
