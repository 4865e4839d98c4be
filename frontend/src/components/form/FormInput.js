import { useController } from 'react-hook-form';

import { useValidationText } from '../../hooks/useValidationText';
import TextField from '../TextField';

/**
 * Connects the field `name` of a form to an input. Other props go to that input.
 * @param {ElementType} [props.as] An input that takes `value`, `onChange` and `error`.
 */
export default function FormInput({ as: Input = TextField, control, name, ...inputProps }) {
  const getValidationText = useValidationText();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;

  return (
    <Input
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error && getValidationText(fieldState.error.message)}
      {...inputProps}
    />
  );
}
