import type { Speech } from '../../../src/services/speech';
import type { Phone } from '../phone';

const LANGUAGES = ['en-GB', 'en-US', 'ar', 'de-DE', 'es-ES', 'fr-FR', 'ja-JP', 'zh-CN', 'zh-TW'];
const ANDROID_LIMIT = 4000;
const MS_PER_CHARACTER = 60;

/** Makes no sound. The panel shows each utterance for as long as it would take to say. */
export function createSpeech(phone: Phone): Speech {
    return {
        languages: async () => (phone.now.hasVoices ? LANGUAGES : []),
        speak: (utterance, signal) =>
            new Promise((resolve, reject) => {
                if (!phone.now.hasVoices || phone.now.utterance || utterance.text.length > ANDROID_LIMIT) {
                    throw new Error('The speech engine refused an utterance');
                }
                let isDue = false;
                const end = (): void => phone.set({ utterance: null });
                phone.set({ utterance });
                const unwatch = phone.conditions.watch(check);
                const timer = setTimeout(
                    () => {
                        isDue = true;
                        check();
                    },
                    (utterance.text.length * MS_PER_CHARACTER) / utterance.speed,
                );
                signal.addEventListener('abort', end);

                function check(): void {
                    const { hasVoices, holdsSpeech } = phone.now;
                    if (phone.now.utterance !== utterance) {
                        unwatch();
                        clearTimeout(timer);
                        signal.removeEventListener('abort', end);
                        resolve();
                    } else if (!hasVoices) {
                        reject(new Error('The voice is gone'));
                        end();
                    } else if (isDue && !holdsSpeech) {
                        end();
                    }
                }
            }),
    };
}
