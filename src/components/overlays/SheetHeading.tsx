import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { SPACE } from '../../theme/tokens';
import { Text } from '../display/Text';
import { Tile } from '../display/Tile';

interface SheetHeadingProps {
    icon?: IconName;
    title: string;
    detail?: string;
    /** The most lines that each of the two may take. */
    lines?: number;
}

/** Says what a sheet is about. */
export function SheetHeading({ icon, title, detail, lines = 3 }: SheetHeadingProps): ReactElement {
    return (
        <View style={styles.heading}>
            {icon && <Tile icon={icon} tone="accent" size={44} />}
            <View style={styles.texts}>
                <Text role="heading" size="heading" weight="bold" numberOfLines={lines}>
                    {title}
                </Text>
                {detail ? (
                    <Text size="small" tone="muted" numberOfLines={lines}>
                        {detail}
                    </Text>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.small, paddingBottom: SPACE.tight },
    texts: { flex: 1, gap: 1, paddingHorizontal: 2 },
});
