import { getLinkSettings, putLinkSettings } from '@pickup/core/contract/guardian-link';
import type { ReactNode } from 'react';
import { useAnswer, useCall } from '@/api/queries';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Section } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { NoticeBoxes } from './notice-boxes';
import { defaultNoticesText } from './text';

/** The notices of guardians who have not chosen their own. It loads and saves itself. */
export function DefaultNotices(): ReactNode {
  const t = useText(defaultNoticesText);
  const settings = useAnswer(getLinkSettings);
  const save = useCall(putLinkSettings);
  return (
    <Section title={t.title}>
      <Text variant="small" color="inkSoft">
        {t.hint}
      </Text>
      <Loaded query={settings}>
        {({ approachMessages, mutedByDefault }) => (
          <NoticeBoxes
            muted={mutedByDefault}
            disabled={save.isPending}
            onChange={(muted) => save.mutate({ body: { approachMessages, mutedByDefault: muted } })}
          />
        )}
      </Loaded>
      <ErrorBanner error={save.error} />
    </Section>
  );
}
