import { openLine } from './line';
import { installMessagePort } from './messagePort';
import { relayPermissions } from './permissions';

const line = openLine();
installMessagePort(line);
relayPermissions(line);

// A native drop-down would open outside the picture of the page.
const dropDowns = new CSSStyleSheet();
dropDowns.replaceSync('select, ::picker(select) { appearance: base-select }');
document.adoptedStyleSheets.push(dropDowns);
