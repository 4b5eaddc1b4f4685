import { createNanoEvents } from 'nanoevents';
import { languageOf } from '../../core/reader/writing';
import { sentencesOf } from '../../core/speech/sentences';
import { nearestLanguage } from '../../core/speech/voices';
import type { Speech } from '../../services/speech';
import type { LivePages } from '../pages/livePages';
import type { LiveSettings } from '../settings';
import { Watched } from '../watched';

export interface Recital {
    /** Tells whose text is being read. */
    id: string;
    paragraphs: string[];
    language?: string;
    incognito: boolean;
}

export interface Narration {
    id: string;
    paragraph: number;
    count: number;
    isPlaying: boolean;
}

export type SpeechFailure = 'noVoices' | 'noVoiceForLanguage' | 'interrupted';

/** Reads one text aloud at a time. It speaks by the sentence, which is where a pause or a change of speed picks up. */
export class Narrator extends Watched<Narration | null> {
    readonly failures = createNanoEvents<{ failed: (failure: SpeechFailure) => void }>();
    private recital: Recital | null = null;
    private sentence = 0;
    private playing: AbortController | null = null;

    constructor(
        private readonly speech: Speech,
        private readonly settings: Pick<LiveSettings, 'value' | 'watch'>,
        pages: Pick<LivePages, 'events'>,
    ) {
        super(null);
        settings.watch((now, before) => now.speechSpeed !== before.speechSpeed && this.value?.isPlaying && this.play());
        pages.events.on('incognitoEnded', () => this.recital?.incognito && this.stop(this.recital.id));
    }

    start(recital: Recital, paragraph: number = 0): void {
        this.recital = recital;
        this.sentence = 0;
        this.moveTo(paragraph, true);
    }

    play(): void {
        this.moveTo(this.value?.paragraph ?? 0, true);
    }

    pause(): void {
        this.moveTo(this.value?.paragraph ?? 0, false);
    }

    skip(paragraphs: number): void {
        if (this.value) {
            const { paragraph, count, isPlaying } = this.value;
            this.sentence = 0;
            this.moveTo(Math.max(0, Math.min(count - 1, paragraph + paragraphs)), isPlaying);
        }
    }

    stop(id: string): void {
        if (this.recital?.id === id) {
            this.playing?.abort();
            this.recital = null;
            this.set(null);
        }
    }

    private moveTo(paragraph: number, isPlaying: boolean): void {
        const { recital } = this;
        if (!recital) {
            return;
        }
        this.playing?.abort();
        this.set({ id: recital.id, paragraph, count: recital.paragraphs.length, isPlaying });
        if (isPlaying) {
            const { signal } = (this.playing = new AbortController());
            this.recite(recital, paragraph, signal).catch(() => {
                if (!signal.aborted) {
                    this.pause();
                    this.failures.emit('failed', 'interrupted');
                }
            });
        }
    }

    private async recite(recital: Recital, first: number, signal: AbortSignal): Promise<void> {
        const { id, paragraphs } = recital;
        const spoken = await this.speech.languages();
        if (signal.aborted) {
            return;
        }
        const wanted = languageOf(paragraphs.slice(0, 10).join(' '), recital.language ?? '');
        const language = nearestLanguage(wanted, spoken);
        if (spoken.length === 0 || (wanted !== '' && !language)) {
            this.stop(id);
            this.failures.emit('failed', spoken.length === 0 ? 'noVoices' : 'noVoiceForLanguage');
            return;
        }
        for (let paragraph = first; paragraph < paragraphs.length; paragraph++) {
            this.set({ id, paragraph, count: paragraphs.length, isPlaying: true });
            for (const text of sentencesOf(paragraphs[paragraph]).slice(this.sentence)) {
                await this.speech.speak({ text, language, speed: this.settings.value.speechSpeed }, signal);
                if (signal.aborted) {
                    return;
                }
                this.sentence++;
            }
            this.sentence = 0;
        }
        this.stop(id);
    }
}
