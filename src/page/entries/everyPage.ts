import { collapseFrames } from '../cosmetics/collapseFrames';
import { hideElements } from '../cosmetics/hideElements';
import { openFrame } from '../frame';
import { reportIcon } from '../reportIcon';

const frame = openFrame();

hideElements(frame);
collapseFrames(frame);
reportIcon(frame);
