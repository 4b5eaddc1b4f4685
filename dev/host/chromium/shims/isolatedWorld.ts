import { openLine } from './line';
import { installMessagePort } from './messagePort';
import { reportOtherSchemes } from './otherSchemes';

const line = openLine();
installMessagePort(line);
reportOtherSchemes(line);

if (window === top) {
    let title = '';
    new MutationObserver(() => {
        if (document.title !== title) {
            title = document.title;
            line.send({ kind: 'title', title });
        }
    }).observe(document, { childList: true, subtree: true, characterData: true });
}
