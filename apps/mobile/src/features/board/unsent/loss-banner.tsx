import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { crewLog } from '@/log';
import type { Loss } from '@/log/stored-log';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { unsentText, whenAndWhat } from './text';

/** Entries that will never be sent. It stays until a person has opened their list and dismissed it. */
export function LossBanner({ losses }: { losses: readonly Loss[] }): ReactNode {
  const { loss: t, phase } = useText(unsentText);
  const [listing, setListing] = useState(false);
  const expired = losses.flatMap((loss) => loss.expired ?? []);
  const unreadable = losses.length - expired.length;

  return (
    <Banner tone="danger" testID="red-row" title={t.title(losses.length)} message={t.advice}>
      <Button label={t.list} onPress={() => setListing(true)} />
      {listing && (
        <Sheet title={t.listTitle} onClose={() => setListing(false)}>
          {expired.length > 0 && <Text color="inkSoft">{t.whyExpired}</Text>}
          <View>
            {expired.map(({ madeAt, what, children, mayHaveGone }, place) => (
              <Row
                key={place}
                title={whenAndWhat(madeAt, what) + (children > 0 ? t.children(children) : '')}
                detail={mayHaveGone ? phase.unknown : phase.unsent}
              />
            ))}
            {unreadable > 0 && <Row title={t.unreadable(unreadable)} detail={phase.unknown} />}
          </View>
          <Button kind="primary" label={t.dismiss} onPress={() => crewLog().dismissLosses()} />
        </Sheet>
      )}
    </Banner>
  );
}
