import type { PosingScript } from '../../core/filters/network/substitutes';
import { POSES } from '../requests/poses';

POSES[INPUT as PosingScript]();
