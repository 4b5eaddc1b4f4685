/** Asks a top document to go to `url`, in place of a navigation that was refused. */
export interface RedirectOrder {
    url: string;
    /** Where that navigation first led. */
    firstUrl: string;
    /** Whether every hop from there to `url` is on one host. */
    keptToHost: boolean;
    /** The `location.origin` of a document that has no standing with the site of `url`, if the tab shows one. */
    strangerOrigin: string | null;
}
