import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../theme/palette';
import { SPACE } from '../../theme/tokens';
import { Text } from '../display/Text';
import { Tile } from '../display/Tile';

export interface MessageProps {
    icon: IconName;
    tone?: Tone;
    title: string;
    hint: string;
    /** What the user can do next. */
    children?: ReactNode;
}

/** Says, centred, how things stand and what to do next. */
export function Message({ icon, tone = 'accent', title, hint, children }: MessageProps): ReactElement {
    return (
        <View style={styles.message}>
            <View style={styles.icon}>
                <Tile icon={icon} tone={tone} size={52} />
            </View>
            <Text role="heading" size="heading" weight="bold" centered>
                {title}
            </Text>
            <Text tone="muted" centered>
                {hint}
            </Text>
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    message: { alignSelf: 'center', width: '100%', maxWidth: 400, gap: 6, padding: SPACE.section },
    icon: { alignItems: 'center', marginBottom: SPACE.small },
    actions: { gap: SPACE.small, marginTop: SPACE.medium },
});
