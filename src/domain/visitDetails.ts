import { LIMITS } from '../constants/limits';
import type { Visit } from './records';
import { parseOptionalText, parseRequiredText } from './validateText';

export type VisitDetails = Pick<Visit, 'name' | 'site' | 'clientName' | 'summary'>;

export type VisitDetailsInput = Pick<VisitDetails, 'name'> & Partial<VisitDetails>;

/** Each field's rule, for the form and the service alike. A parser throws an `AppError` for bad input. */
export const VISIT_FIELD_PARSERS = {
  name: (value: string): string => parseRequiredText(value, 'The visit name', LIMITS.visitNameLength),
  site: (value: string): string | null => parseOptionalText(value, 'The site', LIMITS.shortTextLength),
  clientName: (value: string): string | null =>
    parseOptionalText(value, 'The client', LIMITS.shortTextLength),
  summary: (value: string): string | null => parseOptionalText(value, 'The summary', LIMITS.noteLength),
};

export function parseVisitDetails(input: VisitDetailsInput): VisitDetails {
  return {
    name: VISIT_FIELD_PARSERS.name(input.name),
    site: VISIT_FIELD_PARSERS.site(input.site ?? ''),
    clientName: VISIT_FIELD_PARSERS.clientName(input.clientName ?? ''),
    summary: VISIT_FIELD_PARSERS.summary(input.summary ?? ''),
  };
}
