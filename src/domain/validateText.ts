import { AppError } from './errors';
import { formatNumber } from './formatQuantities';

/** Returns the trimmed text, or null when it is blank. `label` names the field to the user: "The note". */
export function parseOptionalText(value: string | null, label: string, maxLength: number): string | null {
  const text = value?.trim() ?? '';
  if (text.length > maxLength) {
    throw new AppError(
      'textTooLong',
      `Text length ${text.length} exceeds maxLength ${maxLength} (${label})`,
      {
        userMessage: `${label} can have up to ${formatNumber(maxLength)} characters. It has ${formatNumber(text.length)}.`,
      },
    );
  }
  return text === '' ? null : text;
}

export function parseRequiredText(value: string, label: string, maxLength: number): string {
  const text = parseOptionalText(value, label, maxLength);
  if (text === null) {
    throw new AppError('textRequired', `Required text is blank (${label})`, {
      userMessage: `${label} can’t be empty.`,
    });
  }
  return text;
}

/** Returns the message that `parseValue` has for the user about `value`, or null when it accepts the value. */
export function getValidationMessage(parseValue: (value: string) => unknown, value: string): string | null {
  try {
    parseValue(value);
    return null;
  } catch (error) {
    if (error instanceof AppError) return error.userMessage;
    throw error;
  }
}
