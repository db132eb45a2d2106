export const CARD_HEIGHT = 51;
export const LIST_GUTTER = 12;
/** With room to spare at its end, the list stays put when a banner below it goes. */
export const END_ROOM = 200;
/** How far beyond the screen rows are drawn. */
export const DRAWN_AHEAD = 250;
/** A row that is asked for comes to rest this far down the list. */
export const SHOWN_AT = 1 / 4;
