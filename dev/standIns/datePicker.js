import moment from 'moment';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function InlinePicker({ label, mode, scheme, value, onChange }) {
  const parts = {
    date: moment(value).format(FORMATS.date),
    time: moment(value).format(FORMATS.time),
  };

  function handleChange({ target }) {
    const { date, time } = { ...parts, [mode]: target.value };
    if (target.value) onChange(moment(`${date}T${time}`).toDate());
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      style={{
        colorScheme: scheme,
        font: '20px Outfit-Medium',
        padding: 14,
        border: '1px solid gray',
        borderRadius: 14,
      }}
      onChange={handleChange}
    />
  );
}

export const datePicker = { InlinePicker };
