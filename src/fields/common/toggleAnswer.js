/** The answer after a tap on `pressedValue`. A second tap clears an optional answer. */
const toggleAnswer = (field, value, pressedValue) =>
  pressedValue === value && !field.required ? null : pressedValue;

export default toggleAnswer;
