import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useTheme } from '../../context/ThemeContext';
import { tint, type Tone } from '../../theme/palette';
import { RADIUS } from '../../theme/tokens';
import { Icon } from './Icon';

interface TileProps {
    icon?: IconName;
    /** Shown where there is no icon, such as a site's initial. */
    children?: ReactNode;
    tone?: Tone;
    size?: number;
}

/** An icon on a rounded square, tinted if it stands for a status. */
export function Tile({ icon, children, tone = 'text', size = 34 }: TileProps): ReactElement {
    const theme = useTheme();
    const look = {
        width: size,
        height: size,
        borderRadius: Math.min(size * 0.28, RADIUS.card),
        backgroundColor: tone === 'text' || tone === 'muted' ? theme.raised : tint(theme[tone]),
    };
    return (
        <View style={[styles.tile, look]} aria-hidden>
            {icon ? <Icon name={icon} tone={tone} size={Math.round(size / 2)} /> : children}
        </View>
    );
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
