import ChipGroup from './ChipGroup';
import Field from './Field';

/**
 * A single choice shown as chips. Other props (`error`, `hint`) go to Field.
 * @param {{value: *, label: string, icon?: string}[]} props.options
 * @param {(value: *) => void} props.onChange
 */
export default function ChoiceField({ label, options, value, onChange, ...fieldProps }) {
  return (
    <Field label={label} {...fieldProps}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
