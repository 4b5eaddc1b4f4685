import { HANDOFF_EVENT } from '../../core/bridge';
import { runProcedures } from '../cosmetics/procedures';

document.dispatchEvent(new CustomEvent(`${HANDOFF_EVENT}:procedures`, { detail: runProcedures }));
