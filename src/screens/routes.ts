/** Each screen, and what it is opened with. */
export type Routes = {
    Blocker: undefined;
    Browser: undefined;
    SearchEngine: undefined;
    Settings: undefined;
};

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}
