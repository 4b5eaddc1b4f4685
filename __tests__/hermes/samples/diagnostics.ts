import { reportText } from '../../../src/core/diagnostics/report';
import { traceOf } from '../../../src/core/diagnostics/trace';

function failToOpen() {
    return new TypeError('https://clinic.example/\n    at clinic.example (page:1:1)');
}

export function sample() {
    // Positions, and the frames further down, differ from engine to engine.
    const trace = traceOf(failToOpen()).split(' (bundle:')[0];
    const faults = [{ what: 'An action failed', trace, count: 2, lastDay: '2027-01-08' }];
    return reportText({ counts: { launches: 3 }, faults }, 'Winnow');
}
