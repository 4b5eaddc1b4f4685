import type { ReactElement } from 'react';
import { type IconName, ICONS } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../theme/palette';

interface IconProps {
    name: IconName;
    size?: number;
    tone?: Tone;
}

/** A decorative icon. Its meaning is for the control around it to give. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
    const Drawing = ICONS[name];
    return <Drawing size={size} color={useTheme()[tone]} strokeWidth={1.8} aria-hidden />;
}
