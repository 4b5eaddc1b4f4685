export const SPACE = { tight: 4, small: 10, medium: 16, large: 20, section: 28 };
export const PAGE_MARGIN = 16;
export const RADIUS = { badge: 6, control: 10, card: 14, sheet: 20 };
export const FONT_SIZE = { caption: 11, small: 13, body: 15, heading: 17, title: 22, display: 32 };
export const DURATION = { press: 90, change: 160, sheet: 260 };

/** The least that a thumb can be asked to hit. */
export const TOUCH_SIZE = 44;
/** In landscape and on tablets, content stops growing here. */
export const CONTENT_WIDTH = 640;
