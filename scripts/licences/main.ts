import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import { runTool } from '../runTool';
import { collectNotices, NOTICES_FILE } from './collectNotices';

runTool(async () => {
    const notices = await collectNotices();
    const style = { ...(await resolveConfig(NOTICES_FILE)), filepath: NOTICES_FILE };
    writeFileSync(NOTICES_FILE, await format(JSON.stringify(notices), style));
    console.log(`Wrote the licences of ${notices.packages.length} packages to ${NOTICES_FILE}`);
});
