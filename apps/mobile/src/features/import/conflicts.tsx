import { rowKey, Side } from '@pickup/core/contract/roster-files';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { Choice } from '@/ui/choice';
import { Section } from '@/ui/layout';
import { importText } from './text';
import { useFacts } from './use-facts';
import type { PreviewProps } from './use-import';

/** The rest are named among the rows, and follow the choice for all. */
const MAX_ASKED = 50;

/** Students who were changed in the app, and of whom the file says otherwise. */
export function Conflicts({ result, choices, choose }: PreviewProps): ReactNode {
  const t = useText(importText);
  const factsOnlyIn = useFacts(result);
  const { conflicts } = result;
  if (conflicts.length === 0) return null;

  return (
    <Section title={t.conflicts(conflicts.length)}>
      {conflicts.length > 1 && (
        <Choice
          label={t.forAll}
          options={Side.options.map((value) => ({ value, label: t.sides[value] }))}
          value={choices.conflicts}
          onChange={(side) => choose({ conflicts: side, sides: {} })}
        />
      )}
      {conflicts.slice(0, MAX_ASKED).map((conflict) => {
        const { row, app, file, holds } = conflict;
        const facts = { app: factsOnlyIn(app, file), file: factsOnlyIn(file, app) };
        return (
          <Choice
            key={app.id}
            label={`${t.rowNumber(row)} ${app.name}`}
            options={Side.options.map((value) => ({
              value,
              label: `${t.sides[value]}: ${facts[value].join(', ') || t.none}`,
            }))}
            value={choices.sides[rowKey(conflict)] ?? holds}
            onChange={(side) => choose({ sides: { ...choices.sides, [rowKey(conflict)]: side } })}
          />
        );
      })}
    </Section>
  );
}
