import { useFormatters } from '../../hooks/useFormatters';
import TextField from '../TextField';

/** A TextField for an amount in the business's currency. */
export default function MoneyField(textFieldProps) {
  const { currencySymbol } = useFormatters();
  return <TextField prefix={currencySymbol} inputMode="decimal" selectTextOnFocus {...textFieldProps} />;
}
