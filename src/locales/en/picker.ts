export const picker = {
    title: 'Hide an element',
    hint: 'Tap the part that you want gone',
    nothing: 'Nothing picked yet',
    pickedHint: 'Hide it on this site from now on?',
    widen: 'Wider',
    narrow: 'Narrower',
    preview: 'Preview',
    endPreview: 'Show',
    save: 'Hide',
    saved: 'Saved to your custom rules',
};
