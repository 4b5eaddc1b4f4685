import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../theme/palette';
import { SPACE } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Tile } from '../display/Tile';

interface RowProps {
    title: string;
    detail?: string;
    detailTone?: Tone;
    /** The most lines that each of the two may take. */
    lines?: number;
    icon?: IconName;
    iconTone?: Tone;
    /** In place of an icon. */
    leading?: ReactNode;
    /** A control or badge. A row that can be pressed and has none shows a chevron. */
    trailing?: ReactNode;
    /** Makes the row one of a set of choices. */
    checked?: boolean;
    onPress?(): unknown;
    onLongPress?(): unknown;
}

/** One line of a list. */
export function Row(props: RowProps): ReactElement {
    const { title, detail, detailTone = 'muted', lines = 2, icon, iconTone, leading, trailing, checked } = props;
    const body = (
        <>
            {icon ? <Tile icon={icon} tone={iconTone} /> : leading}
            <View style={styles.texts}>
                <Text weight="medium" numberOfLines={lines}>
                    {title}
                </Text>
                {detail ? (
                    <Text size="small" tone={detailTone} numberOfLines={lines}>
                        {detail}
                    </Text>
                ) : null}
            </View>
        </>
    );
    return (
        <View style={styles.row}>
            {props.onPress ? (
                <Touchable
                    label={title}
                    accessibilityHint={detail}
                    role={checked === undefined ? 'button' : 'radio'}
                    aria-checked={checked}
                    onPress={props.onPress}
                    onLongPress={props.onLongPress}
                    style={styles.body}>
                    {body}
                    {checked && <Icon name="check" tone="accent" />}
                    {checked === undefined && trailing === undefined && <Icon name="forward" size={18} tone="muted" />}
                </Touchable>
            ) : (
                <View style={styles.body}>{body}</View>
            )}
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    body: {
        flex: 1,
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: SPACE.medium,
        paddingVertical: SPACE.small,
    },
    texts: { flex: 1, gap: 1 },
    trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACE.tight, paddingEnd: SPACE.medium },
});
