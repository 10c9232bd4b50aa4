export { At, type Placement } from './At';
export { Digits } from './Digits';
export { palette } from './palette';
export { along, arc, spread, through, wrap } from './paths';
export { Stroke } from './Stroke';
