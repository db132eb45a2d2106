import { EXAMPLE_VALUES, fillTemplate, TEMPLATES } from '@pickup/core/messages/templates';
import { Command } from 'commander';

const indent = (text: string): string => text.replaceAll('\n', `\n${' '.repeat(11)}`);

export const templatesCommand = new Command('templates')
  .description('print the message templates to register with Kakao')
  .option('--json', 'print them as JSON, by template code')
  .action(({ json }: { json?: true }) => {
    const { PUBLIC_URL } = process.env;
    const link = PUBLIC_URL ? `${PUBLIC_URL}/ride#…` : EXAMPLE_VALUES.link;
    const examples = { ...EXAMPLE_VALUES, link };
    const texts = Object.entries(TEMPLATES).map(([code, { kakao }]) => [code, kakao] as const);
    const described = texts.map(
      ([code, text]) =>
        `--- ${code}\n${text}\n\n  Example: ${indent(fillTemplate(text, examples))}\n`,
    );
    console.log(json ? JSON.stringify(Object.fromEntries(texts), null, 2) : described.join('\n'));
  });
