export const scanner = {
    title: 'Scan a QR code',
    subtitle: 'Read on this device',
    hint: 'Point the camera at a QR code.',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    text: 'Text',
    link: 'Opens in a new tab',
    notALink: 'Not a web link',
    again: 'Scan another',
    denied: {
        title: '{{app}} may not use your camera',
        hint: 'Allow it in the phone’s settings, then come back to scan.',
    },
    failed: { title: 'The camera did not start', hint: 'Close any other app that is using it, then try again.' },
};
