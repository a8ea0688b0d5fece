import { makeStyles } from '../../theme';
import { Row } from '../Layout';

/** The outline that text inputs and pickers share. */
const InputBox = ({ isFocused, hasError, style, ...props }) => {
  const styles = useStyles();

  return (
    <Row
      style={[
        styles.box,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
};

const useStyles = makeStyles(({ colors, radii, sizes }) => {
  // An outline thickens the border without moving the content.
  const buildHighlight = color => ({
    borderColor: color,
    outlineColor: color,
    outlineStyle: 'solid',
    outlineWidth: 1,
  });

  return {
    box: {
      minHeight: sizes.control,
      borderWidth: 1,
      borderRadius: radii.input,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    focused: buildHighlight(colors.focus),
    invalid: buildHighlight(colors.error),
  };
});

export default InputBox;
