import { useState } from 'react';
import type { DatePickerProps } from '../../device/datePicker';
import { SystemSheet } from './SystemSheet';

export function DatePicker({
  value,
  minimum,
  maximum,
  labels,
  onPick,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(value);
  return (
    <SystemSheet
      labels={labels}
      canConfirm={date !== ''}
      onConfirm={() => onPick(date)}
      onCancel={onCancel}
    >
      <input
        type="date"
        aria-label={labels.title}
        value={date}
        min={minimum}
        max={maximum}
        onChange={event => setDate(event.target.value)}
      />
    </SystemSheet>
  );
}
