import { formatDate } from '@mesura/domain/dates';
import { SECTION_NAMES } from '@mesura/domain/reports';
import { LABELS } from './labels';
import type { Report } from './loadReport';

/** A report of one section takes that section's name. */
export function getReportTitle({ sections, language }: Report): string {
  const onlySection = sections.length === 1 ? sections[0] : undefined;
  return (onlySection ? SECTION_NAMES[onlySection.name] : LABELS.report)[language];
}

export function describePeriod({ range, language }: Report): string {
  const [from, to] = [range.from, range.to].map((date) => date && formatDate(date, language));
  if (from) {
    return to ? `${from} – ${to}` : `${LABELS.since[language]} ${from}`;
  }
  return to ? `${LABELS.until[language]} ${to}` : LABELS.allDates[language];
}
