import { getLinkSettings, putLinkSettings } from '@pickup/core/contract/guardian-link';
import type { ReactNode } from 'react';
import { useAnswer, useCall } from '@/api/queries';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Checkbox } from '@/ui/checkbox';
import { Section } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { approachText } from './text';

/** The academy's say over the approach message. It loads and saves itself. */
export function ApproachSwitch(): ReactNode {
  const t = useText(approachText);
  const settings = useAnswer(getLinkSettings);
  const save = useCall(putLinkSettings);
  return (
    <Section title={t.title}>
      <Text variant="small" color="inkSoft">
        {t.hint}
      </Text>
      <Loaded query={settings}>
        {({ approachMessages, approachByDefault }) => (
          <>
            <Checkbox
              label={t.allow}
              checked={approachMessages}
              disabled={save.isPending}
              onChange={(allowed) => save.mutate({ body: { approachMessages: allowed } })}
            />
            {approachMessages && (
              <Checkbox
                label={t.byDefault}
                checked={approachByDefault}
                disabled={save.isPending}
                onChange={(on) =>
                  save.mutate({ body: { approachMessages, approachByDefault: on } })
                }
              />
            )}
          </>
        )}
      </Loaded>
      <ErrorBanner error={save.error} />
    </Section>
  );
}
