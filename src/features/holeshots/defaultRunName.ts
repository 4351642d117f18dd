import { max } from 'd3-array';

import { translate } from '../../i18n/translate';

const formatDefaultName = (number: number): string => translate('holeshots.defaultName', { number });
const parseRunNumber = (name: string): number => Number(/\d+/.exec(name)?.[0]);

export function isDefaultRunName(name: string): boolean {
  return name === formatDefaultName(parseRunNumber(name));
}

/** "Run 4" after three saved runs, or after one named "Run 3". */
export function createDefaultRunName(savedNames: readonly string[]): string {
  const highestNumber = max(savedNames.filter(isDefaultRunName), parseRunNumber) ?? 0;
  return formatDefaultName(Math.max(savedNames.length, highestNumber) + 1);
}
