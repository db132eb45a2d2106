import { CODE_DIGITS } from '@pickup/core/families/limits';
import { formatMobile, parseMobile } from '@pickup/core/phone';
import { html, nothing, type TemplateResult } from 'lit-html';
import { createAction } from '../action.ts';
import { redraw } from '../draw.ts';
import { notice } from '../parts.ts';
import { isRefused, requestsTo } from '../request.ts';
import { t } from '../text/index.ts';
import { FAMILY_API } from './family.ts';
import { onSubmit, type Fields } from './form.ts';

interface Entrance {
  invitation?: string;
  /** The guardian is signed in already, and is after a child who is not open yet. */
  adding?: boolean;
  onSignedIn: (token: string) => void;
}

function checkPhone({ target }: Event): void {
  const input = target as HTMLInputElement;
  input.setCustomValidity(input.value && !parseMobile(input.value) ? t.signIn.badPhone : '');
}

/** Proves a number by an invitation or a code and then, if the server asks, a tie to the child. */
export function signInScreen({
  invitation,
  adding = false,
  onSignedIn,
}: Entrance): () => TemplateResult {
  const request = requestsTo(FAMILY_API);
  const action = createAction();
  let step: 'invitation' | 'phone' | 'code' = invitation ? 'invitation' : 'phone';
  let phone = '';
  let needsProof = false;

  function focusOn(name: string): void {
    redraw();
    document.querySelector<HTMLElement>(`[name=${name}]`)?.focus();
  }

  async function askCode(fields: Fields): Promise<void> {
    phone = formatMobile(parseMobile(fields.phone ?? '') ?? '');
    await request('POST', '/code', { phone });
    step = 'code';
    focusOn('code');
  }

  async function enter({ code, otherPhone }: Fields): Promise<void> {
    const pass = step === 'invitation' ? { invitation } : { phone, code };
    const body = otherPhone ? { ...pass, otherPhone } : pass;
    try {
      onSignedIn((await request<{ accessToken: string }>('POST', '/session', body)).accessToken);
    } catch (error) {
      if (isRefused(error, 'invitation_spent')) step = 'phone';
      if (!isRefused(error, 'proof_needed')) throw error;
      needsProof = true;
      focusOn('otherPhone');
    }
  }

  function startOver(): void {
    step = 'phone';
    action.clear();
    focusOn('phone');
  }

  const phoneField = (): TemplateResult => html`
    <label class="field">
      ${t.signIn.phone}
      <input
        name="phone"
        type="tel"
        autocomplete="tel-national"
        required
        value=${phone}
        @input=${checkPhone}
      />
    </label>
  `;

  const codeField = (): TemplateResult => html`
    <p class="small">${t.signIn.codeSent(phone)}</p>
    <label class="field">
      ${t.signIn.code}
      <input
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        maxlength=${CODE_DIGITS}
        required
      />
    </label>
  `;

  const proofField = (): TemplateResult => html`
    <label class="field">
      ${t.signIn.otherPhone}
      <input
        name="otherPhone"
        type="tel"
        autocomplete="off"
        ?required=${needsProof}
        @input=${checkPhone}
      />
    </label>
    <p class="small soft">${t.signIn.consent}</p>
  `;

  const submit = onSubmit((fields) =>
    action.run(() => (step === 'phone' ? askCode(fields) : enter(fields))),
  );

  return () =>
    notice(
      [t.signIn.title, t.signIn.about],
      html`
        <form @submit=${submit}>
          ${step === 'phone' ? phoneField() : nothing} ${step === 'code' ? codeField() : nothing}
          ${step !== 'phone' && (needsProof || adding) ? proofField() : nothing} ${action.outcome()}
          <button class="button next" aria-busy=${action.busy}>
            ${step === 'phone' ? t.signIn.askCode : t.signIn.start}
          </button>
          ${step === 'code' ? html`<button class="button" type="button" @click=${startOver}>${t.signIn.otherNumber}</button>` : nothing}
          ${adding ? html`<a class="button" href="#today">${t.back}</a>` : nothing}
        </form>
      `,
    );
}
