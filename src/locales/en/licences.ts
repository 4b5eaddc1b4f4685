export const licences = {
    about: 'About',
    title: 'Licences',
    hint: 'The open-source software in {{app}}',
    count: '{{count}} open-source packages',
    search: 'Search packages',
    none: 'No package matches',
    noneHint: 'Try part of its name, or a licence such as MIT.',
};
