export interface Utterance {
    /** Android refuses more than 4,000 characters. */
    text: string;
    /** One of `languages()`. Without it, the phone's own. */
    language?: string;
    /** 1 is the usual pace. */
    speed: number;
}

/** The device's speech engine. */
export interface Speech {
    /** The BCP 47 tags that there are voices for. */
    languages(): Promise<string[]>;
    /** Resolves when the utterance has been spoken, or stopped by `signal`. Rejects if the engine gives it up. */
    speak(utterance: Utterance, signal: AbortSignal): Promise<void>;
}
