import { useState } from 'react';

import type { DatePickerProps } from '../../../src/services/DeviceServices';

export function FakeDatePicker({
  label,
  initialDate,
  minDate,
  maxDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(initialDate);
  return (
    <div className="date-picker">
      <input
        autoFocus
        type="date"
        aria-label={`Pick ${label}`}
        value={date}
        min={minDate}
        max={maxDate}
        onChange={event => setDate(event.target.value)}
      />
      <button onClick={() => (date ? onConfirm(date) : onCancel())}>Done</button>
    </div>
  );
}
