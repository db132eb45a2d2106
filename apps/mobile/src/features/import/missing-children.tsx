import { useState, type ReactNode } from 'react';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Inline, Section } from '@/ui/layout';
import { Text } from '@/ui/text';
import { importText } from './text';
import type { PreviewProps } from './use-import';

const NAMES_AT_FIRST = 40;

/** The children with rides whom the file leaves out, and the offer to end those rides. */
export function MissingChildren({
  result: { missingRiders },
  choices,
  choose,
}: PreviewProps): ReactNode {
  const t = useText(importText);
  const [showsAll, setShowsAll] = useState(false);
  const count = missingRiders.length;
  if (count === 0) return null;

  const named = showsAll ? missingRiders : missingRiders.slice(0, NAMES_AT_FIRST);
  return (
    <Section title={t.missing(count)}>
      <Text>
        {named.map(({ name, grade }) => (grade ? `${name}\u00a0${grade}` : name)).join(', ')}
      </Text>
      {named.length < count && (
        <Inline>
          <Button label={t.allNames(count)} onPress={() => setShowsAll(true)} />
        </Inline>
      )}
      <Checkbox
        label={choices.toDay ? t.pauseMissing(count) : t.endMissing(count)}
        checked={choices.endsMissing ?? false}
        onChange={(endsMissing) => choose({ endsMissing })}
      />
    </Section>
  );
}
