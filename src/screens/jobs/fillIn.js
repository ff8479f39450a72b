/** Sets fields of a form as if they had been typed. */
export function fillIn(form, values) {
  for (const [name, value] of Object.entries(values))
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
}
