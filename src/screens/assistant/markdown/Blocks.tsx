import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
// React Native's own would lose a sideways drag to the sheet.
import { ScrollView } from 'react-native-gesture-handler';
import { Card, IconButton, Text } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import type { BlockNode } from '../../../core/assistant/markdown';
import { useAttempt } from '../../../hooks/useStore';
import { copyText } from '../../../store/notice/thunks';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { Spans } from './Spans';

interface BlockProps<Type = BlockNode['type']> {
    block: Extract<BlockNode, { type: Type }>;
}

interface BlocksProps {
    blocks: BlockNode[];
}

function CodeBlock({ block }: BlockProps<'code-block'>): ReactElement {
    const { t } = useTranslation();
    const attempt = useAttempt();
    const code = block.content.trimEnd();
    return (
        <Card style={styles.box}>
            <View style={styles.codeHeader}>
                <Text size="small" tone="muted" numberOfLines={1} style={styles.fill}>
                    {block.info}
                </Text>
                <IconButton
                    kind="plain"
                    icon="copy"
                    tone="muted"
                    size={16}
                    label={t('assistant.copyCode')}
                    onPress={() => attempt(copyText(code))}
                />
            </View>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.code}>
                <Text size="small" face="code" selectable>
                    {code}
                </Text>
            </ScrollView>
        </Card>
    );
}

function Table({ block }: BlockProps<'table'>): ReactElement {
    const { border } = useTheme();
    return (
        <Card style={styles.box}>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
                {[block.head, ...block.body.rows].map((row, i) => (
                    <View key={i} style={[styles.row, i > 0 && styles.rule, { borderColor: border }]}>
                        {row.cells.map(({ align, children }, j) => (
                            <Text
                                key={j}
                                size="small"
                                weight={i === 0 ? 'bold' : 'regular'}
                                style={[styles.cell, { textAlign: align }]}>
                                <Spans nodes={children} />
                            </Text>
                        ))}
                    </View>
                ))}
            </ScrollView>
        </Card>
    );
}

function Block({ block }: BlockProps): ReactElement {
    const line = { borderColor: useTheme().border };
    switch (block.type) {
        case 'paragraph':
            return (
                <Text selectable style={styles.prose}>
                    <Spans nodes={block.children} />
                </Text>
            );
        case 'heading':
            return (
                <Text role="heading" size={block.level < 3 ? 'heading' : 'body'} weight="bold">
                    <Spans nodes={block.children} />
                </Text>
            );
        case 'list':
            return (
                <View style={styles.list}>
                    {block.items.map((item, i) => (
                        <View key={i} style={styles.row}>
                            <Text face="digits" style={[styles.prose, styles.marker]}>
                                {block.kind === 'ordered' ? `${block.start + i}.` : '•'}
                            </Text>
                            <View style={styles.fill}>
                                <Blocks blocks={item.children} />
                            </View>
                        </View>
                    ))}
                </View>
            );
        case 'blockquote':
            return (
                <View style={[styles.quote, line]}>
                    <Blocks blocks={block.children} />
                </View>
            );
        case 'code-block':
            return <CodeBlock block={block} />;
        case 'table':
            return <Table block={block} />;
        case 'html-block':
            return <Text selectable>{block.content}</Text>;
        case 'thematic-break':
            return <View style={[styles.rule, line]} />;
    }
}

/** A growing reply is parsed anew, but only its last block has changed. */
const SettledBlock = memo(Block, (before, now) => JSON.stringify(before) === JSON.stringify(now));

/** Parsed Markdown, as native views. */
export function Blocks({ blocks }: BlocksProps): ReactElement {
    return (
        <View style={styles.blocks}>
            {blocks.map((block, i) => (
                <SettledBlock key={i} block={block} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    blocks: { gap: SPACE.small },
    prose: { lineHeight: 22 },
    list: { gap: SPACE.tight },
    row: { flexDirection: 'row' },
    marker: { minWidth: 22, paddingHorizontal: SPACE.tight },
    fill: { flex: 1 },
    quote: { paddingStart: 12, borderStartWidth: 3 },
    rule: { borderTopWidth: 1 },
    box: { borderRadius: RADIUS.control },
    codeHeader: { flexDirection: 'row', alignItems: 'center', paddingStart: 12 },
    code: { paddingHorizontal: 12, paddingBottom: 12 },
    table: { flexGrow: 1, flexDirection: 'column' },
    cell: { width: 140, flexGrow: 1, padding: SPACE.small },
});
