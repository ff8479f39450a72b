/** A box that hands over its text on Enter, and empties. */
export function TypedLine({ label, onEnter, ...props }) {
  return (
    <form action={fields => onEnter(fields.get('text'))}>
      <input
        className="typed-line"
        name="text"
        aria-label={label}
        placeholder={`${label}, then Enter`}
        autoComplete="off"
        required
        {...props}
      />
    </form>
  );
}
