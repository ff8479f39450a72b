import { Dropdown } from '../Dropdown';
import { FieldFrame } from './FieldFrame';

/** A Dropdown under its label. */
export function SelectBox({ label, hint, error, fill, ...dropdown }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} fill={fill}>
      <Dropdown label={label} hasError={Boolean(error)} {...dropdown} />
    </FieldFrame>
  );
}
