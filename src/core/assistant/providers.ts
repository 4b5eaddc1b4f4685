export type DialectId = 'openai' | 'anthropic' | 'gemini';

interface Provider {
    name: string;
    dialect: DialectId;
    /** A second one is for accounts in mainland China. A key works at only one of the two. */
    baseUrls: string[];
    /** Offered in the form. Any other name can be typed. */
    modelNames: string[];
}

export const PROVIDER_IDS = ['openai', 'anthropic', 'gemini', 'deepseek', 'grok', 'kimi', 'zhipu'] as const;
export type ProviderId = (typeof PROVIDER_IDS)[number];

export const PROVIDERS: Record<ProviderId, Provider> = {
    openai: {
        name: 'OpenAI',
        dialect: 'openai',
        baseUrls: ['https://api.openai.com/v1'],
        modelNames: ['gpt-6-luna', 'gpt-5.6-luna'],
    },
    anthropic: {
        name: 'Claude',
        dialect: 'anthropic',
        baseUrls: ['https://api.anthropic.com/v1'],
        modelNames: ['claude-haiku-5-5', 'claude-sonnet-5-6'],
    },
    gemini: {
        name: 'Gemini',
        dialect: 'gemini',
        baseUrls: ['https://generativelanguage.googleapis.com/v1beta'],
        modelNames: ['gemini-flash-latest'],
    },
    deepseek: {
        name: 'DeepSeek',
        dialect: 'openai',
        baseUrls: ['https://api.deepseek.com'],
        modelNames: ['deepseek-flash', 'deepseek-v4-pro'],
    },
    grok: { name: 'Grok', dialect: 'openai', baseUrls: ['https://api.x.ai/v1'], modelNames: ['grok-4.7'] },
    kimi: {
        name: 'Kimi',
        dialect: 'openai',
        baseUrls: ['https://api.moonshot.ai/v1', 'https://api.moonshot.cn/v1'],
        modelNames: ['kimi-k3'],
    },
    zhipu: {
        name: 'Zhipu',
        dialect: 'openai',
        baseUrls: ['https://api.z.ai/api/paas/v4', 'https://open.bigmodel.cn/api/paas/v4'],
        modelNames: ['glm-5.2'],
    },
};
