import type { EventProps } from '@mhpdev/react-native-speech';
import { type EventSubscription, Platform } from 'react-native';
import type { Speech } from '../services/speech';
import { speechEngine } from './onFirstUse';

/** On iOS the usual pace is 0.5, and 1 is about four times that. */
function rateOf(speed: number): number {
    return Platform.OS === 'ios' ? Math.min(speed / 2, 0.5 + (speed - 1) / 6) : speed;
}

export const speech: Speech = {
    async languages() {
        // It rejects on a phone that has no engine at all.
        const voices = await speechEngine()
            .getAvailableVoices()
            .catch(() => []);
        return voices.map(voice => voice.language);
    },

    async speak({ text, language, speed }, signal) {
        const engine = speechEngine();
        while (!signal.aborted && (await engine.isSpeaking())) {
            // On Android the library never starts what it is given while the engine is busy, as it is just after a stop.
        }
        if (signal.aborted) {
            return;
        }
        const id = engine.speak(text, { ...(language && { language }), rate: rateOf(speed), silentMode: 'ignore' });
        const subscriptions: Pick<EventSubscription, 'remove'>[] = [];
        await new Promise<void>((resolve, reject) => {
            const stop = (): void => resolve(engine.stop());
            const fail = (): void => reject(new Error('The speech engine gave up an utterance'));
            const ifOurs = (act: () => void) => (event: EventProps) => {
                id.then(ours => ours === event.id && act(), reject);
            };
            id.catch(reject);
            signal.addEventListener('abort', stop);
            subscriptions.push(
                engine.onFinish(ifOurs(resolve)),
                engine.onStopped(ifOurs(fail)),
                engine.onError(ifOurs(fail)),
                { remove: () => signal.removeEventListener('abort', stop) },
            );
        }).finally(() => subscriptions.forEach(subscription => subscription.remove()));
    },
};
