import { getLatestDrill, startDrill, type IncidentRecord } from '@pickup/core/contract/ladder';
import { MINUTE, SECOND, seoulDay } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { change, useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { momentText } from '@/text/moment';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Inline, Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import { byPerson, ReachChip } from './reach-chip';
import { ladderText } from './text';

function Report({ drill }: { drill: IncidentRecord }): ReactNode {
  const t = useText(ladderText);
  const today = seoulDay(useNow(MINUTE));
  return (
    <View testID="drill-report">
      <Text variant="label">{t.drillOf(momentText(drill.openedAt, today), !drill.closedAt)}</Text>
      {byPerson(drill.reaches).map(({ name, phone, reaches }) => (
        <Row key={phone} title={name}>
          <Inline gap={4}>
            {reaches.map((reach) => (
              <ReachChip key={reach.medium} reach={reach} />
            ))}
            {reaches.every(({ medium }) => medium !== 'push') && (
              <Chip icon="minus" label={t.noDevice} />
            )}
            {drill.answeredPhones.includes(phone) && (
              <Chip tone="done" icon="person" label={t.answeredInApp} />
            )}
          </Inline>
        </Row>
      ))}
    </View>
  );
}

/** A whole section, with its title. */
export function DrillSection(): ReactNode {
  const t = useText(ladderText);
  const [asking, setAsking] = useState(false);
  const latest = useAnswer(getLatestDrill, undefined, {
    refetchInterval: ({ state }) => state.data?.drill?.closedAt === null && 3 * SECOND,
  });
  const isUnderWay = latest.data?.drill?.closedAt === null;
  return (
    <Section
      title={t.drill}
      action={
        <Button
          icon="shield"
          label={t.startDrill}
          disabled={isUnderWay}
          onPress={() => setAsking(true)}
        />
      }
    >
      <Text variant="small" color="inkSoft">
        {t.drillAbout}
      </Text>
      <Loaded query={latest}>{({ drill }) => drill && <Report drill={drill} />}</Loaded>
      {asking && (
        <ConfirmSheet
          title={t.drill}
          message={t.drillAbout}
          confirmLabel={t.sendNow}
          onConfirm={() => change(startDrill, undefined)}
          onClose={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
