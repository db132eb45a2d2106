import { listSubstitutes, uncoverDay, type Substitute } from '@pickup/core/contract/routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer, useCall } from '@/api/queries';
import { commonText, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { staffText } from './text';

const keyOf = ({ userId, day }: Substitute): string => userId + day;

/** Who stands in on which day, from today on. */
export function CoveredDays(): ReactNode {
  const t = useText(staffText);
  const common = useText(commonText);
  const { data: substitutes = [] } = useAnswer(listSubstitutes);
  const undoing = useCall(uncoverDay);
  const days = new Map(substitutes.map((it) => [keyOf(it), it]));
  if (days.size === 0) return null;

  return (
    <View style={{ marginTop: 32 }}>
      <Section title={t.coveredDays}>
        <View>
          {Array.from(days, ([key, { userId, userName, day }]) => {
            const title = `${common.day(day)} ${userName}`;
            const undo = (
              <Button
                label={t.uncover}
                aria-label={`${t.uncover}: ${title}`}
                onPress={() => undoing.mutate({ params: { userId, day } })}
              />
            );
            const count = substitutes.filter((it) => keyOf(it) === key).length;
            return (
              <Row key={key} icon="swap" title={title} detail={t.routeCount(count)} end={undo} />
            );
          })}
        </View>
        <ErrorBanner error={undoing.error} />
      </Section>
    </View>
  );
}
