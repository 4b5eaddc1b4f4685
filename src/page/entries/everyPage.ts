import { collapseBlocked } from '../cosmetics/collapseBlocked';
import { hideElements } from '../cosmetics/hideElements';
import { noteDepartures } from '../departures';
import { handOverFiles } from '../downloads/handOverFiles';
import { openFrame } from '../frame';
import { reportLongPresses } from '../gestures/longPress';
import { reportNewWindowLinks } from '../gestures/newWindowLinks';
import { reportPulls } from '../gestures/pullToRefresh';
import { reportActivity } from '../reportActivity';
import { reportIcon } from '../reportIcon';
import { reloadIfMissed } from '../userscripts/reloadIfMissed';

const frame = openFrame();

hideElements(frame);
collapseBlocked(frame);
reportActivity(frame);
reportIcon(frame);
handOverFiles(frame);
reportLongPresses(frame);
reportNewWindowLinks(frame);
reportPulls(frame);
reloadIfMissed(frame);
noteDepartures();
