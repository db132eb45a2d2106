import { hasWork, RETURN, type LineVisit } from '@pickup/core/runs/route-line';
import { isAboard, isAwaited } from '@pickup/core/runs/standing';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonText, useText } from '@/text';
import { Text } from '@/ui/text';
import { TARGET, useColors } from '@/ui/theme';
import type { BoardControls } from '../controls';
import type { Group, VisitGroup } from '../model/groups';
import { hintOf } from '../model/hints';
import { stepOf } from '../model/steps';
import { boardText, stepLabel, visitName } from '../text';
import { RouteLine, type Progress } from './route-line';
import { RowButton } from './row-button';

interface GroupHeadingProps<Kind = Group> {
  group: Kind;
  /** It is the first heading of its visit, and so names it. */
  opensVisit: boolean;
  first: boolean;
  next: boolean;
  /** Absent while a search hides some children, since "all" would be unclear. */
  onStep?: BoardControls['takeStep'];
}

function progressOf(visit: LineVisit, next: boolean): Progress {
  if (next) return 'current';
  return hasWork(visit) || visit.gettingOff.some(isAwaited) ? 'ahead' : 'passed';
}

/** The roll at the academy's door. Those who are not coming are struck out and keep their place. */
function Roll({ visit, side }: Pick<VisitGroup, 'visit' | 'side'>): ReactNode {
  const t = useText(boardText);
  const common = useText(commonText);
  const colors = useColors();
  const isDue = side === 'gettingOn' ? isAwaited : isAboard;
  return (
    <Text style={styles.roll}>
      {visit[side].map((card, index) => {
        const hint = side === 'gettingOn' && hintOf(card);
        const rides = isAwaited(card) || card.status === 'aboard' || card.status === 'alighted';
        return (
          <Text key={card.id}>
            {index > 0 && ', '}
            <Text
              color={isDue(card) ? 'ink' : 'inkSoft'}
              style={[!rides && styles.struck, hint && { backgroundColor: colors.accentSoft }]}
            >
              {hint ? t.withHint(card.label, common.event[hint.type]) : card.label}
            </Text>
          </Text>
        );
      })}
    </Text>
  );
}

function VisitHeading(props: GroupHeadingProps<VisitGroup>): ReactNode {
  const { group, opensVisit, first, next, onStep } = props;
  const { visit, side } = group;
  const t = useText(boardText);
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const name = visitName(visit);
  const step = onStep && stepOf(visit, side);
  // One child's alighting has its button on their card.
  const offered = step && (step.type !== 'alighting' || step.cards.length > 1);
  return (
    <View>
      <View style={[styles.row, styles.band, opensVisit && { backgroundColor: colors.sunken }]}>
        <RouteLine
          progress={opensVisit ? progressOf(visit, next) : undefined}
          above={!first}
          below={visit.key !== RETURN}
        />
        <View
          style={[styles.content, !opensVisit && { borderTopWidth: 1, borderColor: colors.line }]}
        >
          <View style={[styles.words, { flexBasis: 120 * fontScale }]}>
            {opensVisit && (
              <Text role="heading" aria-level={2} variant="strong" style={styles.name}>
                {visit.plannedTime ? `${visit.plannedTime} ${name}` : name}
              </Text>
            )}
            <Text variant={opensVisit ? 'small' : 'label'} color="inkSoft" style={styles.side}>
              {opensVisit && visit.guessed ? `${t.side[side]} · ${t.guessed}` : t.side[side]}
            </Text>
          </View>
          {/* Its room is kept, so that the name never rewraps and moves the cards below. */}
          <View style={[styles.action, { width: 148 * fontScale, minHeight: TARGET * fontScale }]}>
            {offered && (
              <RowButton
                look="outlined"
                label={stepLabel(step)}
                aria-label={`${name} ${stepLabel(step)}`}
                onPress={() => onStep(step)}
              />
            )}
          </View>
        </View>
      </View>
      {visit.place === 'academy' && (
        <View style={styles.row}>
          <RouteLine above={visit.key !== RETURN} below={visit.key !== RETURN} />
          <Roll visit={visit} side={side} />
        </View>
      )}
    </View>
  );
}

export const GroupHeading = memo(function GroupHeading(props: GroupHeadingProps): ReactNode {
  const { group } = props;
  const t = useText(boardText);
  if (group.kind === 'visit') return <VisitHeading {...props} group={group} />;
  return (
    <Text role="heading" aria-level={2} variant="strong" color="inkSoft" style={styles.offLine}>
      {t.group[group.kind]}
    </Text>
  );
});

const styles = StyleSheet.create({
  band: { marginHorizontal: -12, paddingHorizontal: 12 },
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: 4 },
  name: { lineHeight: 22 },
  side: { lineHeight: 19 },
  action: { maxWidth: '100%', alignItems: 'flex-end', justifyContent: 'center' },
  roll: { flex: 1, paddingVertical: 8 },
  struck: { textDecorationLine: 'line-through' },
  offLine: { paddingTop: 24, paddingBottom: 8 },
});
