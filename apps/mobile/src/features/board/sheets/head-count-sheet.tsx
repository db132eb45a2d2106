import { isAboard } from '@pickup/core/runs/standing';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import type { Card } from '../model/cards';
import type { RunView } from '../use-run-view';
import { sheetText } from './text';

interface HeadCountSheetProps {
  view: RunView;
  onCounted: (cards: Card[]) => void;
  onClose: () => void;
}

/** One tap is about to say that everyone is off, so a person counts them first. */
export function HeadCountSheet({ view, onCounted, onClose }: HeadCountSheetProps): ReactNode {
  const t = useText(sheetText);
  const { board, cards } = view;
  const inVan = cards.filter(isAboard);
  const heads = inVan.filter(({ direction }) => direction === 'to_academy');
  const staying = inVan.filter((card) => !heads.includes(card)).map(({ label }) => label);
  if (board.van.aboardOtherRuns > 0) staying.push(t.ofOtherRuns(board.van.aboardOtherRuns));
  // The way out takes the place of the button that opened this, so a double tap confirms nothing.
  const footer = (
    <>
      <Button
        large
        kind="primary"
        label={t.allOff(heads.length)}
        onPress={() => onCounted(heads)}
      />
      <Text variant="small" color="inkSoft" style={{ textAlign: 'center', paddingVertical: 16 }}>
        {t.countDiffers}
      </Text>
      <Button large label={t.notYet} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t.headCount} onClose={onClose} footer={footer}>
      <Text variant="display" color="aboard">
        {t.heads(heads.length)}
      </Text>
      <Inline gap={4}>
        {heads.map(({ id, label }, index) => (
          <Text key={id} variant="name" style={{ minWidth: '48%' }}>
            <Text color="inkSoft">{index + 1}</Text> {label}
          </Text>
        ))}
      </Inline>
      {staying.length > 0 && <Banner title={t.stayAboard} message={staying.join(', ')} />}
    </Sheet>
  );
}
