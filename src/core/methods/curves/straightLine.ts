import { formula } from '../../steps';
import { factorStep, type Curve } from './curve';

/** Straight line: f = x. */
export const straightLine: Curve = ({ x }) => [factorStep(x.value, formula`${x}`)];
