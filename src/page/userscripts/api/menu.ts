import { bare } from '../../bare';
import type { Line } from '../line';
import { forEach, listOf, ownOptions, soon } from '../natives';

type Id = string | number;

interface Entry {
    caption: string;
    closesMenu: boolean;
    callback: unknown;
}

/** A script's commands in the browser's menu. */
export class Menu {
    private readonly entries = bare<Record<string, Entry>>({});
    private lastId = 0;
    private isSending = false;

    constructor(private readonly line: Line) {
        line.onReturn(() => this.lastId > 0 && this.send());
    }

    /** The third argument can also be an access key, for which a phone has no use. */
    readonly register = (caption: string, callback: unknown, given?: { id?: Id; autoClose?: boolean }): Id => {
        const serial = ++this.lastId;
        const { id = serial, autoClose } = ownOptions(given);
        this.entries[`#${id}`] = { caption: `${caption}`, closesMenu: autoClose !== false, callback };
        this.line.listen('command', this.run);
        this.send();
        return id;
    };

    /** Some managers know a command by its caption, so scripts pass that too. */
    readonly unregister = (id: Id): void => {
        forEach(
            listOf(this.entries, (entry, key) => (key === `#${id}` || entry.caption === id ? key : '')),
            key => delete this.entries[key],
        );
        this.send();
    };

    /** Of several with one caption, the newest counts. */
    private readonly run = (caption: string): void => {
        let callback: unknown;
        forEach(
            listOf(this.entries, entry => entry),
            entry => (callback = entry.caption === caption ? entry.callback : callback),
        );
        this.line.callBack(callback, new MouseEvent('click'));
    };

    private send(): void {
        if (!this.isSending) {
            this.isSending = true;
            soon(() => {
                this.isSending = false;
                this.line.ask(
                    'commands',
                    listOf(this.entries, ({ caption, closesMenu }) => ({ caption, closesMenu })),
                );
            });
        }
    }
}
