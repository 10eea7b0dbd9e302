import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';

import type { DatePickerProps } from '../../src/platform/DatePicker';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
} as const;

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDatePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { type, pattern } = INPUTS[mode];
  const [text, setText] = useState(format(value, pattern));
  return (
    <dialog ref={showDialog} className="date-picker" aria-label={title} onCancel={onCancel}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          onConfirm(parse(text, pattern, value).getTime());
        }}
      >
        <label>
          {title}
          <input
            required
            type={type}
            value={text}
            onChange={(event) => {
              setText(event.target.value);
            }}
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">Done</button>
      </form>
    </dialog>
  );
}
