import { getSite } from '@pickup/core/contract/site';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { commonText, defineText, useText } from '@/text';
import { Section } from '@/ui/layout';
import { Text } from '@/ui/text';

const text = defineText({
  ko: {
    title: '운영자와 문의처',
    runBy: (app: string, name: string | null) => `‘${app}’ 운영자: ${name ?? '소속 학원'}`,
    ask: (contact: string | null) => `개인정보 문의: ${contact ?? '학원 원장님'}`,
  },
  en: {
    title: 'Operator and contact',
    runBy: (app, name) => `${app} is run by ${name ?? 'your academy'}`,
    ask: (contact) => `Questions about personal data: ${contact ?? 'the academy’s director'}`,
  },
});

/** The stores require their pages to name the app, and who answers for it. */
export function OperatorSection(): ReactNode {
  const t = useText(text);
  const { appName } = useText(commonText);
  const operator = useAnswer(getSite).data?.operator;
  if (!operator) return null;
  return (
    <Section title={t.title}>
      <Text>{t.runBy(appName, operator.name)}</Text>
      <Text selectable>{t.ask(operator.contact)}</Text>
    </Section>
  );
}
