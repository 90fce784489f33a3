import { useState } from 'react';

/** What to type, by the `autocomplete` hint of the field that takes it. */
type Values = Record<string, string>;

function typeInto(field: HTMLInputElement, value: string) {
  // React ignores a value that is assigned, but not one that is edited.
  Reflect.set(Object.getPrototypeOf(field), 'value', value, field);
  field.dispatchEvent(new Event('input', { bubbles: true }));
  field.focus();
}

/** Fills the form on the phone's screen, as a password manager would. False if there is none. */
function autofill(phone: string, values: Values): boolean {
  const screen = document.querySelector<HTMLIFrameElement>(
    `iframe[name=${phone}]`,
  )?.contentDocument;
  const fields = Array.from(screen?.querySelectorAll('input') ?? []).filter(
    field => field.checkVisibility() && field.autocomplete in values,
  );
  fields.forEach(field => typeInto(field, values[field.autocomplete] ?? ''));
  return fields.length > 0;
}

export function FillIn({
  phones,
  values,
}: {
  phones: string[];
  values: Values;
}) {
  const [missed, setMissed] = useState<string>();
  return (
    <>
      {phones.map(phone => (
        <button
          key={phone}
          onClick={() => setMissed(autofill(phone, values) ? undefined : phone)}
          onBlur={() => setMissed(undefined)}
        >
          Fill in {phone}
        </button>
      ))}
      {missed && (
        <p role="alert">Phone {missed} shows no form that asks for this.</p>
      )}
    </>
  );
}
