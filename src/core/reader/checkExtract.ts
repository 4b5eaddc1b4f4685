import * as v from 'valibot';
import type { Work } from '../work';
import { type Block, type Extract, LIMITS, plainText, textOf } from './article';

const text = (limit: number): v.GenericSchema<string> => v.pipe(v.string(), v.maxLength(limit));

/** Its length is checked first, so that an overlong list is refused without being read. */
function listOf<Item>(item: v.GenericSchema<unknown, Item>, limit: number): v.GenericSchema<unknown, Item[]> {
    const short = v.custom<unknown[]>(list => Array.isArray(list) && list.length <= limit);
    return v.pipe(short, v.array(item));
}

const Flag = v.optional(v.boolean());
const Link = v.pipe(text(LIMITS.address), v.regex(/^https?:\/\//));
const Spans = listOf(
    v.object({ text: v.string(), bold: Flag, italic: Flag, code: Flag, struck: Flag, href: v.optional(Link) }),
    LIMITS.blockSpans,
);

const BlockSchema = v.variant('kind', [
    v.object({
        kind: v.picklist(['paragraph', 'heading', 'subheading', 'code', 'caption']),
        spans: Spans,
        isQuoted: Flag,
        depth: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(LIMITS.depth))),
        marker: v.optional(text(16)),
    }),
    v.object({
        kind: v.literal('image'),
        src: v.union([Link, v.pipe(text(LIMITS.inlineImage), v.startsWith('data:image/'))]),
        alt: text(LIMITS.line),
        ratio: v.optional(v.pipe(v.number(), v.gtValue(0))),
    }),
    v.object({ kind: v.literal('table'), rows: listOf(listOf(Spans, LIMITS.tableColumns), LIMITS.tableRows) }),
]);

const Envelope = v.object({
    title: text(LIMITS.line),
    byline: text(LIMITS.line),
    language: v.fallback(v.pipe(text(35), v.regex(/^[a-z]{2,3}([-_][a-z\d]+)*$/i)), ''),
    isArticle: v.boolean(),
    isCut: v.boolean(),
    blocks: listOf(v.unknown(), LIMITS.blocks),
});

/** A page can forge the reader script's answer. This gives null for any that the script would not have sent. */
export function* checkExtract(answer: unknown): Work<Extract | null> {
    const envelope = v.safeParse(Envelope, answer, { abortEarly: true });
    if (!envelope.success) {
        return null;
    }
    const blocks: Block[] = [];
    let characters = 0;
    for (const given of envelope.output.blocks) {
        const { success, output: block } = v.safeParse(BlockSchema, given, { abortEarly: true });
        if (!success) {
            return null;
        }
        const { length } = 'spans' in block ? plainText(block.spans) : textOf(block);
        if (length > LIMITS.blockCharacters) {
            return null;
        }
        characters += length;
        if (characters > LIMITS.characters) {
            return { ...envelope.output, blocks, isCut: true };
        }
        blocks.push(block);
        yield;
    }
    return { ...envelope.output, blocks };
}
