import type { Clock } from '../../services/time';
import type { Web } from '../pages';
import type { Blocker } from './blocker';
import { applyDocumentRules } from './documentRules';
import { applyPopupRules } from './popupRules';
import type { Reports } from './reports';
import { judgeUnofferedRequests } from './unofferedRequests';

/** Applies network rules to all that the request hook does not decide. */
export function applyNetworkRules(web: Web, blocker: Blocker, reports: Reports, clock: Clock): void {
    // Pop-ups come first, so that one to a blocked site closes and does not show the page that explains it.
    applyPopupRules(web, blocker, reports, clock);
    applyDocumentRules(web, blocker, clock);
    judgeUnofferedRequests(web, blocker, reports);
}
