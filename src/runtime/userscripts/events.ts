import type { ScriptRefusal } from '../../core/userscripts/script';

export interface TabRequest {
    tab: { url: string; openerId: string; incognito: boolean; inBackground: boolean };
    onOpen(tabId: string): void;
    onClose(): void;
}

export interface ScriptNotice {
    scriptName: string;
    text: string;
    /** Given if the script wants to hear of a tap. */
    onTap?(): void;
}

/** What scripts need of the tabs and the screen. */
export interface ScriptEvents {
    tabWanted: (request: TabRequest) => void;
    closeWanted: (tabId: string) => void;
    focusWanted: (tabId: string) => void;
    notified: (notice: ScriptNotice) => void;
    /** A tapped link led to a script that cannot be installed. */
    refused: (refusal: ScriptRefusal) => void;
}
