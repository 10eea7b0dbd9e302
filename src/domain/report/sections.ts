import { REPORT_SECTIONS, type ReportSection } from '../records';

export const SECTION_TITLES: Record<ReportSection, string> = {
  critical: 'Critical items',
  open: 'Open items',
  completed: 'Completed work',
  followUp: 'Recommended follow-up',
};

/** What decides a finding's sections. A finding with no status is not done. */
export interface SectionFlags {
  isCritical: boolean;
  isDone: boolean;
  isDueInFuture: boolean;
}

const SECTION_RULES: Record<ReportSection, (flags: SectionFlags) => boolean> = {
  critical: (flags) => flags.isCritical,
  open: (flags) => !flags.isDone,
  completed: (flags) => flags.isDone,
  followUp: (flags) => flags.isDueInFuture,
};

export function isInSection(flags: SectionFlags, section: ReportSection): boolean {
  return SECTION_RULES[section](flags);
}

export function isInAnySection(flags: SectionFlags, sections: readonly ReportSection[]): boolean {
  return sections.some((section) => isInSection(flags, section));
}

/** Returns `sections` in print order, without duplicates. */
export function sortSections(sections: readonly ReportSection[]): ReportSection[] {
  return REPORT_SECTIONS.filter((section) => sections.includes(section));
}
