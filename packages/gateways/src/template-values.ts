import type { OutgoingMessage } from '@pickup/core/dispatcher';
import { isTemplateCode, TEMPLATES, variablesIn } from '@pickup/core/messages/templates';

/** Only the variables that the message's template has, since a gateway may refuse any other. */
export function templateValues({ template_code, variables }: OutgoingMessage): [string, string][] {
  const names = isTemplateCode(template_code) ? variablesIn(TEMPLATES[template_code].kakao) : [];
  return names.map((name) => [name, variables[name] ?? '']);
}
