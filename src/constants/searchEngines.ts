export const SEARCH_ENGINES = {
    DuckDuckGo: 'https://duckduckgo.com/?q=%s',
    Brave: 'https://search.brave.com/search?q=%s',
    Startpage: 'https://www.startpage.com/do/search?q=%s',
    Ecosia: 'https://www.ecosia.org/search?q=%s',
    Google: 'https://www.google.com/search?q=%s',
    Bing: 'https://www.bing.com/search?q=%s',
};

export function searchEngineName(template: string): string | undefined {
    return Object.entries(SEARCH_ENGINES).find(([, known]) => known === template)?.[0];
}
