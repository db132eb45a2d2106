import { html, type TemplateResult } from 'lit-html';
import { live } from 'lit-html/directives/live.js';
import { redraw } from '../draw.ts';

export type Fields = Partial<Record<string, string>>;

/** A listener for a form's `submit`. */
export const onSubmit =
  (handle: (fields: Fields) => unknown) =>
  (event: SubmitEvent): void => {
    event.preventDefault();
    handle(Object.fromEntries(new FormData(event.target as HTMLFormElement)) as Fields);
  };

interface Choice<Value> {
  name: string;
  label: string;
  options: [value: Value, label: string][];
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** One of a few options, all in sight. */
export function choice<Value extends string>(field: Choice<Value>): TemplateResult {
  function choose(value: Value): void {
    field.onChoose(value);
    redraw();
  }
  const options = field.options.map(
    ([value, label]) => html`
      <label>
        <input
          type="radio"
          name=${field.name}
          .checked=${live(value === field.chosen)}
          @change=${() => choose(value)}
        />
        <span>${label}</span>
      </label>
    `,
  );
  return html`<fieldset class="choice">
    <legend>${field.label}</legend>
    ${options}
  </fieldset>`;
}
