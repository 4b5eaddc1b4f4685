export const pageTools = {
    security: {
        secure: {
            title: 'Secure connection',
            hint: 'What you send to {{site}} is encrypted, and the site has proved that it owns this address.',
        },
        mixed: {
            title: 'Connection is partly secure',
            hint: '{{site}} is encrypted, but parts of this page are not, or come from a site that is not verified.',
        },
        unverified: {
            title: 'Connection is not verified',
            hint: '{{site}} could not prove who it is, and you chose to go on. Do not enter passwords or card numbers.',
        },
        plain: {
            title: 'Connection is not secure',
            hint: 'Anyone on the network can read and change what passes between you and {{site}}. Do not enter passwords or card numbers.',
        },
    },
    certificate: {
        goOn: 'Go on anyway',
        question: 'Go on to {{site}}?',
        warning:
            'Its certificate has expired, is for another site, or comes from nobody that this phone trusts. Someone may be posing as the site to steal what you type. Your choice lasts until {{app}} is closed.',
        confirm: 'Accept the risk',
    },
    dialog: {
        title: '{{site}} says',
        titleOfFrame: 'A part of this page says',
        leaveTitle: 'Leave {{site}}?',
        thisPage: 'this page',
        leaveHint: 'Changes that you made may not be saved.',
        leave: 'Leave',
        stay: 'Stay',
        ok: 'OK',
        answer: 'Your answer',
        silence: 'Silence this site',
    },
    signIn: {
        title: 'Sign in to {{site}}',
        realm: 'The site says: “{{realm}}”',
        unencrypted: 'This connection is not secure, so others on the network could read your password.',
        refused: 'That name and password were not accepted.',
        user: 'User name',
        password: 'Password',
        submit: 'Sign in',
    },
    app: {
        titles: {
            mailto: 'Write an email?',
            tel: 'Call this number?',
            sms: 'Write a text message?',
            other: 'Open another app?',
        },
        hint: '{{site}} wants to pass this to another app.',
        hintWithoutSite: 'This page wants to pass this to another app.',
        incognito: 'That app is not incognito, and may keep a record.',
        unclaimed: 'No app on this phone can open that link.',
    },
    find: {
        label: 'Find in page',
        count: '{{position, number}} of {{count, number}}',
        none: 'No matches',
        previous: 'Previous match',
        next: 'Next match',
        close: 'Close find',
    },
    textSize: {
        title: 'Text size',
        hint: 'For all sites',
        percent: '{{percent}}%',
        reset: 'Reset',
    },
    longPress: {
        link: 'Link',
        image: 'Image',
        nothing: 'Nothing in your long-press menu applies to this. You can add to the menu in Settings.',
    },
};
