import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Input, Text } from '../../components';
import { displayOrigin } from '../../core/address/display';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { overlay } from '../../store/overlay/slice';
import { SPACE, TOUCH_SIZE } from '../../theme/tokens';

interface AddressFieldProps {
    /** Empty on the new tab page. */
    url: string;
    leading?: ReactNode;
    trailing?: ReactNode;
}

/** Shows whose page this is. Given the focus, it hands over to the address editor. */
export function AddressField({ url, leading, trailing }: AddressFieldProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const isEditing = useAppSelector(state => state.overlay?.kind === 'address');
    const origin = displayOrigin(url);
    return (
        <View style={styles.field}>
            {leading ?? <Icon name="search" size={18} tone="muted" />}
            <View style={styles.text}>
                {!isEditing && (
                    <Input
                        label={t('browser.address')}
                        placeholder={t('browser.address')}
                        content="address"
                        autoComplete="off"
                        showSoftInputOnFocus={false}
                        value={origin}
                        onFocus={() => dispatch(overlay.actions.opened({ kind: 'address' }))}
                        style={styles.unseen}
                    />
                )}
                <View aria-hidden style={[StyleSheet.absoluteFill, styles.origin]}>
                    {/* A long host loses its start, since it is the end that says who owns it. */}
                    <Text numberOfLines={1} ellipsizeMode="head">
                        {origin}
                    </Text>
                </View>
            </View>
            {trailing}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { flexDirection: 'row', alignItems: 'center', paddingStart: 12 },
    text: { flex: 1, minHeight: TOUCH_SIZE, marginHorizontal: SPACE.small },
    // Android takes a wholly transparent text colour for none at all.
    unseen: { color: '#00000001' },
    origin: { justifyContent: 'center', pointerEvents: 'none' },
});
