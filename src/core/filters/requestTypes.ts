/** What a rule can apply to, one bit each. The last few are not requests but switches for a whole page. */
export const TYPE_BITS = {
    script: 1 << 0,
    image: 1 << 1,
    stylesheet: 1 << 2,
    xmlhttprequest: 1 << 3,
    subdocument: 1 << 4,
    font: 1 << 5,
    media: 1 << 6,
    object: 1 << 7,
    ping: 1 << 8,
    websocket: 1 << 9,
    other: 1 << 10,
    document: 1 << 11,
    popup: 1 << 12,
    popunder: 1 << 13,
    generichide: 1 << 14,
    specifichide: 1 << 15,
    genericblock: 1 << 16,
    specificblock: 1 << 17,
};

export type RequestType = keyof typeof TYPE_BITS;

/** What a rule that names no type applies to. */
export const SUB_RESOURCES = TYPE_BITS.document - 1;
export const HIDING_SWITCHES = TYPE_BITS.generichide | TYPE_BITS.specifichide;
export const BLOCKING_SWITCHES = TYPE_BITS.genericblock | TYPE_BITS.specificblock;
