import { createContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
// Our Text sets a size and a weight, where a span has to inherit them.
import { Text as Span, StyleSheet } from 'react-native';
import { CODE_FONT } from '../../../components/display/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useProvided } from '../../../context/useProvided';
import { isWebUrl } from '../../../core/address/url';
import { type InlineNode, plainText, splitAtCitations } from '../../../core/assistant/markdown';
import { tint } from '../../../theme/palette';
import { FONT_SIZE } from '../../../theme/tokens';

interface SpansProps {
    nodes: InlineNode[];
}

/** Where the links and citations of a reply lead. */
export interface Targets {
    paragraphCount: number;
    onCitation(index: number): void;
    onLink(url: string): void;
}

export const TargetsContext = createContext<Targets | null>(null);

/** The inside of a paragraph. An image is only named, and HTML is shown as text. */
export function Spans({ nodes }: SpansProps): ReactNode {
    const { t } = useTranslation();
    const { accent, raised } = useTheme();
    const { paragraphCount, onCitation, onLink } = useProvided(TargetsContext);

    function renderCitation(index: number, key: number): ReactElement {
        return (
            <Span key={key}>
                {'\u00a0'}
                <Span
                    role="link"
                    aria-label={t('assistant.paragraph', { number: index + 1 })}
                    onPress={() => onCitation(index)}
                    style={[styles.citation, { color: accent, backgroundColor: tint(accent) }]}>
                    {`\u00a0\u00a0${index + 1}\u00a0\u00a0`}
                </Span>
            </Span>
        );
    }

    function render(node: InlineNode, key: number): ReactNode {
        switch (node.type) {
            case 'text':
                return splitAtCitations(node.text, paragraphCount).map((part, i) =>
                    typeof part === 'string' ? part : renderCitation(part, i),
                );
            case 'strong':
            case 'emphasis':
                return (
                    <Span key={key} style={styles[node.type]}>
                        {node.children.map(render)}
                    </Span>
                );
            case 'code-span':
                return (
                    <Span key={key} style={[styles.code, { backgroundColor: raised }]}>
                        {node.text}
                    </Span>
                );
            case 'link':
                return isWebUrl(node.href) ? (
                    <Span
                        key={key}
                        role="link"
                        onPress={() => onLink(node.href)}
                        style={[styles.link, { color: accent }]}>
                        {node.children.map(render)}
                    </Span>
                ) : (
                    node.children.map(render)
                );
            case 'image':
                return t('assistant.image', { text: plainText(node.children) });
            default:
                return plainText([node]);
        }
    }

    return nodes.map(render);
}

const styles = StyleSheet.create({
    strong: { fontWeight: '700' },
    emphasis: { fontStyle: 'italic' },
    code: { fontFamily: CODE_FONT, fontSize: FONT_SIZE.small },
    link: { textDecorationLine: 'underline' },
    citation: { fontSize: FONT_SIZE.small, fontWeight: '700' },
});
