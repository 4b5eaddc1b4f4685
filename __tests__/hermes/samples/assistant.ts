import { parseReply, splitAtCitations } from '../../../src/core/assistant/markdown';
import { checkForm } from '../../../src/core/assistant/model';
import { copyPage } from '../../../src/core/assistant/pageCopy';
import { failureOf } from '../../../src/core/assistant/problem';
import { ReplyStream } from '../../../src/core/assistant/replyStream';

export function sample() {
    const stream = new ReplyStream('openai', 200);
    stream.feed('data: {"choices":[{"delta":{"content":"Fähre"}}]}\r\n\r\ndata: [DO');
    stream.feed('NE]\n\n');
    return [
        stream.finish(),
        failureOf('openai', 429, { error: { code: '1113' } }).problem,
        checkForm({ provider: 'grok', baseUrl: 'api.x.ai/v1/', modelName: ' grok ', label: '', key: 'k' }),
        copyPage({ url: 'https://news.example/#a', title: '渡轮', paragraphs: ['夜间渡轮 is back 🚢'] }),
        parseReply('**“Bold”** &amp; [é](https://a.example/é)\n- one\n\n- two\n  1. `x`\n\nSo:\n|A|B|\n|-|-|\n|1|2|'),
        splitAtCitations('So [¶2, ¶7].', 3),
    ];
}
