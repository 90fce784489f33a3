/** The picker is open while it is mounted. Dates are `YYYY-MM-DD`, free of any time zone. */
export interface DatePickerProps {
  value: string;
  minimum?: string;
  maximum?: string;
  language: string;
  labels: { title: string; confirm: string; cancel: string };
  onPick(date: string): void;
  onCancel(): void;
}
