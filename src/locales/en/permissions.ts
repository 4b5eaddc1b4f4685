export const permissions = {
    names: {
        camera: 'camera',
        microphone: 'microphone',
        location: 'location',
        protectedMedia: 'device’s ID for protected media',
    },
    and: ' and ',
    question: 'Allow {{site}} to use your {{what}}?',
    once: 'Allow once',
    always: 'Always',
    block: 'Block',
    systemDenied: '{{app}} may not use your {{what}}',
    systemDeniedHint: 'The page was refused. You can change this in the phone’s settings.',
    openSettings: 'Open system settings',
};
