import { fillTemplate, TEMPLATES } from '@pickup/core/messages/templates';
import { Command } from 'commander';

const EXAMPLE = {
  academy: '한빛영어',
  student: '김민준',
  guardian: '어머니',
  time: '15:02',
  place: '푸른초 정문에서',
  stop: '푸른초 정문',
  route: '1호차',
  notice: '하차',
  minutes: '5',
  days: '3월 8일(월)',
};

const indent = (text: string): string => text.replaceAll('\n', `\n${' '.repeat(11)}`);

export const templatesCommand = new Command('templates')
  .description('print the message templates to register with Kakao')
  .option('--json', 'print them as JSON, by template code')
  .action(({ json }: { json?: true }) => {
    const link = `${process.env.PUBLIC_URL ?? 'https://van.example.com'}/ride#…`;
    const described = Object.entries(TEMPLATES).map(
      ([code, text]) =>
        `--- ${code}\n${text}\n\n  Example: ${indent(fillTemplate(text, { ...EXAMPLE, link }))}\n`,
    );
    console.log(json ? JSON.stringify(TEMPLATES, null, 2) : described.join('\n'));
  });
