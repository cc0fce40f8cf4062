export interface ReportTables {
  /** `id` is the month. Even the score is sealed: levels follow from health fields. */
  monthly_reports: { id: string; user_id: string; created_at: string; sealed_report: string };
}
