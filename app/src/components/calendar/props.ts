export interface CalendarProps {
  /** What a screen reader says, and the picker's title. */
  label: string;
  value: Date;
  onChange: (day: Date) => void;
  /** Opens on the years, for a date far back. */
  yearsFirst?: boolean;
}
