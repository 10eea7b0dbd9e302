export interface DatePickerProps {
  mode: 'date' | 'time' | 'datetime';
  title: string;
  /** Initial value, in epoch milliseconds. */
  value: number;
  onConfirm: (value: number) => void;
  onCancel: () => void;
}
