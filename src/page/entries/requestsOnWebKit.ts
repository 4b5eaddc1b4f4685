import { openBridge } from '../bridge';
import { reportLoads } from '../requests/reportLoads';
import { reportPressedLinks } from '../requests/reportPressedLinks';

const bridge = openBridge();

reportLoads(bridge);
reportPressedLinks(bridge);
