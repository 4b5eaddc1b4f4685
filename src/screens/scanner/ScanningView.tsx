import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconButton, Text } from '../../components';
import { useEnvironment } from '../../hooks/useEnvironment';
import { scanForCode } from '../../runtime/scanForCode';
import type { FrameSource } from '../../services/camera';
import { RADIUS, SPACE } from '../../theme/tokens';

interface ScanningViewProps {
    onCode(text: string): void;
    onFailed(): void;
}

const CORNERS =
    'M2 20V10a8 8 0 0 1 8-8h10M80 2h10a8 8 0 0 1 8 8v10M98 80v10a8 8 0 0 1-8 8H80M20 98H10a8 8 0 0 1-8-8V80';

/** The camera's picture, read for a code for as long as it shows. */
export function ScanningView({ onCode, onFailed }: ScanningViewProps): ReactElement {
    const { t } = useTranslation();
    const { camera, scheduler } = useEnvironment().services;
    const [source, setSource] = useState<FrameSource | null>(null);
    const [hasTorch, setHasTorch] = useState(false);
    const [torch, setTorch] = useState<boolean | null>(null);
    const report = useEffectEvent(onCode);

    useEffect(() => (source ? scanForCode(source, scheduler, text => report(text)) : undefined), [source, scheduler]);

    return (
        <>
            <View style={styles.picture}>
                <camera.Viewfinder
                    ref={setSource}
                    torch={torch}
                    onStarted={started => setHasTorch(started.hasTorch)}
                    onFailed={onFailed}
                />
                <View aria-hidden style={styles.corners}>
                    <Svg width="100%" height="100%" viewBox="0 0 100 100" fill="none" strokeLinecap="round">
                        <Path d={CORNERS} stroke="#00000059" strokeWidth={2.6} />
                        <Path d={CORNERS} stroke="#FFFFFF" strokeWidth={1.6} />
                    </Svg>
                </View>
                {hasTorch && (
                    <IconButton
                        icon="torch"
                        kind={torch ? 'filled' : 'outlined'}
                        label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
                        onPress={() => setTorch(!torch)}
                        style={styles.torch}
                    />
                )}
            </View>
            <Text tone="muted" centered style={styles.hint}>
                {t('scanner.hint')}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    picture: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.card,
        backgroundColor: '#000000',
        overflow: 'hidden',
    },
    corners: { width: '72%', height: '72%', pointerEvents: 'none' },
    torch: { position: 'absolute', right: SPACE.medium, bottom: SPACE.medium },
    hint: { paddingTop: SPACE.tight, paddingBottom: SPACE.large },
});
