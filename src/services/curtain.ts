/** What it takes to hide the app's content, beyond drawing over it. */
export interface Curtain {
    /** On Android this also refuses screenshots. */
    setHiddenFromSwitcher(hidden: boolean): void;
    /**
     * Keeps the keyboard and its focus out of the view with this `id`, and closes what the system shows on its behalf,
     * such as a video in full screen.
     */
    setSealed(viewId: string, sealed: boolean): void;
}
