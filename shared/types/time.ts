/** A local calendar day, `YYYY-MM-DD`. */
export type LocalDate = string;

/** A local wall-clock time, `HH:mm`. */
export type LocalTime = string;

/** A UTC instant in the format of `Date.prototype.toISOString`. */
export type Instant = string;

/** A range of days that includes both ends. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}
