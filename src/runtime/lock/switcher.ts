import type { Curtain } from '../../services/curtain';
import type { Unsubscribe } from '../../services/subscription';

/** Keeps the app blank in the system's app switcher for as long as anything asks for that. */
export class Switcher {
    private reasons = 0;

    constructor(private readonly curtain: Curtain) {}

    conceal(): Unsubscribe {
        this.count(1);
        return () => this.count(-1);
    }

    private count(change: number): void {
        this.reasons += change;
        this.curtain.setHiddenFromSwitcher(this.reasons > 0);
    }
}
