import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme/tokens';
import { Card } from './Card';

interface RowsProps {
    children: ReactNode;
}

export function Hairline(): ReactElement {
    return <View style={[styles.hairline, { backgroundColor: useTheme().border }]} />;
}

/** Rows in one card, split by inset hairlines. */
export function Rows({ children }: RowsProps): ReactElement {
    const rows = Children.toArray(children).filter(isValidElement);
    return (
        <Card>
            {rows.map((row, i) => (
                <Fragment key={row.key}>
                    {i > 0 && <Hairline />}
                    {row}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    hairline: { height: StyleSheet.hairlineWidth, marginStart: SPACE.medium },
});
