export const DEMO_SITES = {
    'Harbour Times': 'http://news.localhost/',
    'Island Forum': 'http://forum.localhost/',
    'Script Shelf': 'http://scripts.localhost/',
    'Island Archive': 'http://files.localhost/',
    'Harbour Office': 'https://office.localhost/',
};

export const TEST_LOGINS = {
    'Island Forum': { user: 'ann', password: 'low-tide' },
    'Harbour Office': { user: 'erlend', password: 'slack-water' },
    'Assistant, as OpenAI': { key: 'sk-spring-tide', modelName: 'demo', baseUrl: 'http://ai.localhost/v1' },
};
