import { openBridge } from '../bridge';
import { guardSockets } from '../requests/guardSockets';
import { reportPressedLinks } from '../requests/reportPressedLinks';

const bridge = openBridge();

guardSockets(bridge);
reportPressedLinks(bridge);
