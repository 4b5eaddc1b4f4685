import type { ReactElement } from 'react';
import { ConditionBox } from './ConditionBox';
import { Group, type PanelProps } from './Group';

/** The speech engine: whether it has voices, and what it is saying. */
export function SpeechGroup({ phone }: PanelProps): ReactElement {
    const { utterance } = phone.now;
    return (
        <Group title="Speech">
            <ConditionBox phone={phone} condition="hasVoices" label="voices installed" />
            <ConditionBox phone={phone} condition="holdsSpeech" label="hold each sentence" />
            <button disabled={!utterance} onClick={() => phone.set({ utterance: null })}>
                Finish sentence
            </button>
            <p aria-label="Spoken">
                {utterance && `${utterance.language ?? 'Own language'}, ${utterance.speed}×: ${utterance.text}`}
            </p>
        </Group>
    );
}
