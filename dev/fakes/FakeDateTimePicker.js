import { useEffect, useRef, useState } from 'react';
import { formatZonedPart, replaceZonedPart } from '../../src/services/device/zonedDateTime.js';

export function FakeDateTimePicker({
  mode,
  value,
  timeZone,
  minimum,
  maximum,
  onConfirm,
  onDismiss,
}) {
  const dialogRef = useRef(null);
  const [part, setPart] = useState(() => formatZonedPart(value, { mode, timeZone }));

  useEffect(() => {
    dialogRef.current.showModal();
  }, []);

  const formatBound = (bound) =>
    mode === 'date' && bound ? formatZonedPart(bound, { mode, timeZone }) : undefined;

  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(replaceZonedPart(value, part, { mode, timeZone }));
  }

  return (
    <dialog
      ref={dialogRef}
      className="fake-picker"
      aria-label="Date and time picker"
      onCancel={() => onDismiss()}
    >
      <form onSubmit={handleSubmit}>
        <input
          aria-label="Value"
          required
          type={mode}
          value={part}
          min={formatBound(minimum)}
          max={formatBound(maximum)}
          onChange={(event) => setPart(event.target.value)}
        />
        <button type="button" onClick={() => onDismiss()}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}
