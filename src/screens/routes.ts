/** Each screen, and what it is opened with. */
export type Routes = {
    AddressTest: undefined;
    AllowedSites: undefined;
    Blocker: undefined;
    Browser: undefined;
    CustomRules: undefined;
    FilterList: { id: string };
    ListCatalogue: undefined;
    Requests: undefined;
    SearchEngine: undefined;
    Settings: undefined;
};

declare global {
    namespace ReactNavigation {
        interface RootParamList extends Routes {}
    }
}
