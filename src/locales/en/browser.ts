export const browser = {
    address: 'Search or type an address',
    secure: 'Secure connection',
    notSecure: 'Connection is not secure',
    loading: 'Loading',
    reload: 'Reload',
    stop: 'Stop',
    actions: {
        back: 'Back',
        forward: 'Forward',
        home: 'Home',
        menu: 'Menu',
        blocker: 'Ad blocker',
        settings: 'Settings',
    },
    failure: {
        offline: { title: 'You are offline', hint: 'Join a network, then try {{site}} again.' },
        hostNotFound: {
            title: 'This site cannot be found',
            hint: 'Check the spelling of {{site}}, and your connection.',
        },
        unreachable: { title: 'This site cannot be reached', hint: '{{site}} refused or dropped the connection.' },
        timeout: { title: 'This site is not answering', hint: '{{site}} took too long. It may be busy.' },
        insecure: { title: 'This connection is not private', hint: '{{site}} could not prove who it is.' },
        redirectLoop: { title: 'This page goes round in circles', hint: '{{site}} redirected too many times.' },
        crashed: { title: 'This page stopped working', hint: '{{site}} crashed, or used too much memory.' },
        other: { title: 'This page did not load', hint: 'Something went wrong on the way to {{site}}.' },
    },
};
