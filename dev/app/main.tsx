import { createRoot } from 'react-dom/client';
import { createApp } from '../../src/createApp';
import { connectToHost } from './connectToHost';
import { DEMO_DEFAULTS } from './demoDefaults';
import { Desk } from './Desk';
import { Phone } from './phone';
import { createStandIns } from './standIns';

const query = new URLSearchParams(location.search);
const phone = new Phone(Number(query.get('device')) || 1, query.getAll('without'));
// A reload kills the app, but the phone around it goes on.
phone.set({ ...JSON.parse(sessionStorage.getItem('phone') ?? '{}'), inForeground: true, isConnected: true });
phone.conditions.watch(conditions => sessionStorage.setItem('phone', JSON.stringify(conditions)));
phone.set({ systemShows: '', notification: '', ownerQuestion: null, isHiddenFromSwitcher: false });

const link = await connectToHost(phone.number, () => phone.set({ isConnected: false }));
const app = createApp(createStandIns(link, phone), DEMO_DEFAULTS);

const desk = document.getElementById('desk') as HTMLElement;
createRoot(desk).render(<Desk app={app} phone={phone} />);
await app.started;
desk.dataset.started = 'true';
