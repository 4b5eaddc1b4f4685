export const DEMO_SITES = {
    'Harbour Times': 'http://news.localhost/',
    'Island Forum': 'http://forum.localhost/',
};

export const TEST_LOGINS = {
    'Island Forum': { user: 'ann', password: 'low-tide' },
};
