import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme/tokens';
import { Card } from './Card';

interface RowsProps {
    children: ReactNode;
}

/** Rows in one card, split by inset hairlines. */
export function Rows({ children }: RowsProps): ReactElement {
    const { border } = useTheme();
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card>
            {rows.map((row, i) => (
                <Fragment key={row.key}>
                    {i > 0 && <View style={[styles.hairline, { backgroundColor: border }]} />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    hairline: { height: StyleSheet.hairlineWidth, marginStart: SPACE.medium },
});
