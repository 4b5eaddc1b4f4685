import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, ChoiceSheet, IconButton, Text, Touchable } from '../../components';
import { useTheme } from '../../context/ThemeContext';
import { SPEECH_SPEEDS } from '../../core/reader/settings';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useSetting } from '../../hooks/useSetting';
import type { Narration } from '../../runtime/reader/narrator';
import { SPACE } from '../../theme/tokens';

interface PlayerProps {
    narration: Narration;
}

/** The controls for reading aloud, under a line that shows how far it has come. */
export function Player({ narration: { id, paragraph, count, isPlaying } }: PlayerProps): ReactElement {
    const { t } = useTranslation();
    const { accent, raised } = useTheme();
    const { narrator } = useEnvironment().runtime;
    const [speed, setSpeed] = useSetting('speechSpeed');
    const [isChoosingSpeed, setChoosingSpeed] = useState(false);
    const percent = Math.round((100 * (paragraph + 1)) / count);
    const speeds = SPEECH_SPEEDS.map(option => ({
        title: t('reader.speech.times', { speed: option }),
        checked: option === speed,
        onPress: () => setSpeed(option),
    }));
    return (
        <Card style={styles.player}>
            <View
                role="progressbar"
                aria-label={t('reader.speech.progress')}
                aria-valuenow={percent}
                style={{ backgroundColor: raised }}>
                <View style={[styles.progress, { width: `${percent}%`, backgroundColor: accent }]} />
            </View>
            <View style={styles.controls}>
                <Touchable
                    label={t('reader.speech.speedNow', { speed })}
                    onPress={() => setChoosingSpeed(true)}
                    style={styles.wide}>
                    <Text weight="medium" face="digits" centered>
                        {t('reader.speech.times', { speed })}
                    </Text>
                </Touchable>
                <IconButton
                    kind="plain"
                    icon="skipBack"
                    label={t('reader.speech.previous')}
                    onPress={() => narrator.skip(-1)}
                />
                <IconButton
                    kind="filled"
                    icon={isPlaying ? 'pause' : 'play'}
                    label={t(isPlaying ? 'reader.speech.pause' : 'reader.speech.play')}
                    onPress={() => (isPlaying ? narrator.pause() : narrator.play())}
                    style={styles.wide}
                />
                <IconButton
                    kind="plain"
                    icon="skipForward"
                    label={t('reader.speech.next')}
                    disabled={paragraph === count - 1}
                    onPress={() => narrator.skip(1)}
                />
                <IconButton
                    kind="plain"
                    icon="close"
                    label={t('reader.speech.stop')}
                    onPress={() => narrator.stop(id)}
                    style={styles.wide}
                />
            </View>
            {isChoosingSpeed && (
                <ChoiceSheet
                    title={t('reader.speech.speed')}
                    choices={speeds}
                    onClose={() => setChoosingSpeed(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    player: { marginBottom: SPACE.small, overflow: 'hidden' },
    progress: { height: 3 },
    controls: { flexDirection: 'row', justifyContent: 'space-between', padding: 8 },
    wide: { minWidth: 56, justifyContent: 'center' },
});
