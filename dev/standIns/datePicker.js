import moment from 'moment';

const INPUTS = {
  date: { type: 'date', format: 'YYYY-MM-DD' },
  time: { type: 'time', format: 'HH:mm' },
  datetime: { type: 'datetime-local', format: 'YYYY-MM-DDTHH:mm' },
};

const buildInputStyle = ({ colors, fonts, mode, radii, spacing }) => ({
  boxSizing: 'border-box',
  width: '100%',
  padding: spacing.xl,
  border: 0,
  borderRadius: radii.card,
  background: colors.background,
  color: colors.text,
  colorScheme: mode,
  font: `20px ${fonts.semiBold}`,
});

const InlinePicker = ({ mode, value, onChange, theme }) => {
  const { type, format } = INPUTS[mode];

  return (
    <input
      aria-label={mode}
      type={type}
      defaultValue={moment(value).format(format)}
      onChange={({ target }) =>
        target.value && onChange(moment(target.value, format).toDate())
      }
      style={buildInputStyle(theme)}
    />
  );
};

export default { InlinePicker };
