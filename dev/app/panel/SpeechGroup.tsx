import type { ReactElement } from 'react';
import { Group, type PanelProps } from './Group';

/** The speech engine: whether it has voices, and what it is saying. */
export function SpeechGroup({ phone }: PanelProps): ReactElement {
    const { hasVoices, holdsSpeech, utterance } = phone.now;
    return (
        <Group title="Speech">
            <label>
                <input
                    type="checkbox"
                    checked={hasVoices}
                    onChange={event => phone.set({ hasVoices: event.target.checked })}
                />
                voices installed
            </label>
            <label>
                <input
                    type="checkbox"
                    checked={holdsSpeech}
                    onChange={event => phone.set({ holdsSpeech: event.target.checked })}
                />
                hold each sentence
            </label>
            <button disabled={!utterance} onClick={() => phone.set({ utterance: null })}>
                Finish sentence
            </button>
            <p aria-label="Spoken">
                {utterance && `${utterance.language ?? 'Own language'}, ${utterance.speed}×: ${utterance.text}`}
            </p>
        </Group>
    );
}
