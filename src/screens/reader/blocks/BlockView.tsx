import { memo, type ReactElement } from 'react';
import type { Block } from '../../../core/reader/article';
import { Code } from './Code';
import { Paragraph } from './Paragraph';
import { Passage } from './Passage';
import { Picture } from './Picture';
import { Table } from './Table';

interface BlockViewProps {
    block: Block;
    isCurrent: boolean;
}

function contentOf(block: Block): ReactElement {
    switch (block.kind) {
        case 'image':
            return <Picture key={block.src} block={block} />;
        case 'table':
            return <Table block={block} />;
        case 'code':
            return <Code block={block} />;
        default:
            return <Paragraph block={block} />;
    }
}

/** One block of an article, of any kind. */
export const BlockView = memo(({ block, isCurrent }: BlockViewProps): ReactElement => (
    <Passage isCurrent={isCurrent}>{contentOf(block)}</Passage>
));
