export interface Story {
    path: string;
    title: string;
    author: string;
    /** The colours of its picture: sky, horizon and sea. */
    colors: [string, string, string];
    paragraphs: string[];
}

export const STORIES: Story[] = [
    {
        path: '/',
        title: 'The night ferry returns to the northern islands',
        author: 'Maren Isbister',
        colors: ['#27406f', '#d08a62', '#16263f'],
        paragraphs: [
            'Shortly before midnight on Tuesday, the Sandpiper cast off with forty passengers, two vans and a crate of day-old chicks. It was the first late crossing in nine years.',
            'Nurses on the evening shift had been sleeping in the hospital library, and students left lectures early to catch the last boat. Both groups filled the council chamber in March, and would not leave without a date.',
            'There will be four crossings a week until Easter. The operator says that it will add a fifth if the boat runs more than half full, and that fares will stay the same as by day.',
            'The crew, meanwhile, have a more pressing worry. The galley’s urn was sold when the route closed, and nobody can remember to whom.',
        ],
    },
    {
        path: '/lighthouse',
        title: 'Volunteers relight the Skerry lamp',
        author: 'Tom Flett',
        colors: ['#5d7f9c', '#e8d9b5', '#2c4a5a'],
        paragraphs: [
            'It took eleven summers, six hundred tins of paint and one borrowed helicopter, but the Skerry light is turning again.',
            'The lens, which weighs as much as a small car, was found in pieces in a barn on the mainland. A retired optician put it together on her kitchen floor, working from a single photograph.',
            'Ships no longer need the light, and the trust does not pretend otherwise. The tower opens to visitors in May, on days when the swell allows a landing.',
        ],
    },
    {
        path: '/market',
        title: 'The fish market will open on Sundays',
        author: 'Ishbel Rendall',
        colors: ['#8fb8c9', '#f3e3c3', '#3d6b6b'],
        paragraphs: [
            'The harbour board voted by five to four on Monday to open the fish market on Sundays, ending a rule that is older than the building.',
            'Skippers say that a catch landed on Saturday night has lost a fifth of its price by Monday. Porters, who opposed the change, have been promised that nobody will be made to work the extra day.',
            'The trial runs for six months, beginning with the first Sunday in April. The café next door has already ordered more bacon.',
        ],
    },
];
