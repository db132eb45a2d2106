import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Empty } from '@/ui/states';
import { boardText } from '../text';

interface ListFooterProps {
  hasStudents: boolean;
  hasRows: boolean;
  onCarry: () => void;
}

/** Says why the list is empty, if it is, and offers to carry a child who is not on it. */
export const ListFooter = memo(function ListFooter(props: ListFooterProps): ReactNode {
  const { hasStudents, hasRows, onCarry } = props;
  const t = useText(boardText);
  const empty = hasStudents ? (
    <Empty icon="search" title={t.noMatch} message={t.noMatchAdvice} />
  ) : (
    <Empty icon="people" title={t.noStudents} message={t.noStudentsAdvice} />
  );
  return (
    <View>
      {!hasRows && empty}
      <Button
        kind={hasRows ? 'plain' : 'secondary'}
        icon="plus"
        label={t.carry}
        style={styles.carry}
        onPress={onCarry}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  carry: { marginTop: 12, alignSelf: 'center' },
});
