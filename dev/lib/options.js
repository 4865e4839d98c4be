import { SetupError } from './SetupError';

/** `values` is the `values` result of parseArgs. */
export function readPositiveInteger(values, optionName) {
  const text = values[optionName];
  if (!/^[1-9]\d*$/.test(text)) {
    throw new SetupError(`--${optionName} must be an integer >= 1, got ${text}`);
  }
  return Number(text);
}
