import { idsOf, type LayoutRules } from '../../core/layout';
import { type ActionId, ACTIONS } from './actions';

/** As many 44-point buttons as fit on the narrowest phone. */
const TOOLBAR_LIMIT = 7;

// The toolbar always has the menu, and the menu always has Settings, so any layout can be undone.
export const TOOLBAR_RULES: LayoutRules<ActionId> = { all: idsOf(ACTIONS), required: 'menu', limit: TOOLBAR_LIMIT };
export const MENU_RULES: LayoutRules<ActionId> = {
    all: idsOf(ACTIONS).filter(id => id !== 'menu'),
    required: 'settings',
};
