import type { ReportRequest } from '../../domain/report/reportRequest';

/** The props of a part of the Builder that edits the request. */
export interface RequestProps {
  request: ReportRequest;
  onChange: (changes: Partial<ReportRequest>) => void;
}
