import { sanitizeText } from '../text';
import { createOption } from './fieldDefaults';
import { MAX_OPTIONS, MAX_SHORT_TEXT_LENGTH } from './limits';
import { parseNumberSetting, SCORE_RULE } from './numberSettings';

const BULLET_PATTERN = /^[-*•–]\s+/;

/** A spreadsheet copies its cells with tabs between them. */
const parseLine = (line, isScored) => {
  const cells = sanitizeText(line)
    .replace(BULLET_PATTERN, '')
    .split(/\s*\t\s*/);
  const score =
    isScored && cells.length > 1
      ? parseNumberSetting(SCORE_RULE, cells.at(-1))
      : null;
  return typeof score === 'number'
    ? createOption(cells.slice(0, -1).join(' '), score)
    : createOption(cells.join(' '));
};

/** One option per line, without blank lines and labels that are already present. */
export const parsePastedOptions = (text, { existingOptions, isScored }) => {
  const knownLabels = new Set([
    '',
    ...existingOptions.map(option => option.label.trim().toLowerCase()),
  ]);
  const options = [];

  for (const line of text.split(/[\r\n\u2028]+/)) {
    const option = parseLine(line, isScored);
    if (!knownLabels.has(option.label.toLowerCase())) {
      knownLabels.add(option.label.toLowerCase());
      options.push(option);
    }
  }
  return options;
};

export const findOptionLimitError = options => {
  if (options.length > MAX_OPTIONS) {
    return 'too_many_options';
  }
  return options.some(option => option.label.length > MAX_SHORT_TEXT_LENGTH)
    ? 'option_too_long'
    : null;
};
