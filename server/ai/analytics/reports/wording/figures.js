import { MEASURES } from '@nameplate/common/analytics';
import { abs, compare, isZero, subtract } from '@nameplate/common/money';

export const labelOf = measure => MEASURES[measure].label.toLowerCase();
export const directionOf = ({ now, before }) => compare(now, before);
export const gapOf = ({ now, before }) => abs(subtract(now, before));
export const isNothing = figure => figure === null || isZero(figure);
