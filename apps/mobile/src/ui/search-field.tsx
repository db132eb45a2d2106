import { memo, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { commonText, useText } from '@/text';
import { IconButton } from './button';
import { useFieldBox } from './field';
import { Icon } from './icon';
import { TARGET, TYPE, useColors } from './theme';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (typed: string) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

interface FieldEndsProps extends Pick<SearchFieldProps, 'onChange'> {
  clearable: boolean;
}

/** The lens and the button that clears the field, which most keystrokes leave as they are. */
const FieldEnds = memo(function FieldEnds({ clearable, onChange }: FieldEndsProps): ReactNode {
  const t = useText(commonText);
  return (
    <>
      <View style={styles.icon}>
        <Icon name="search" color="inkSoft" />
      </View>
      {clearable && (
        <IconButton
          icon="close"
          label={t.clearSearch}
          style={styles.clear}
          onPress={() => onChange('')}
        />
      )}
    </>
  );
});

export function SearchField({
  label,
  value,
  onChange,
  style,
  testID,
}: SearchFieldProps): ReactNode {
  const colors = useColors();
  const box = useFieldBox();
  return (
    <View style={[styles.frame, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.inkSoft}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        value={value}
        onChangeText={onChange}
        testID={testID}
        style={[box, styles.input, { color: colors.ink }]}
      />
      <FieldEnds clearable={value !== ''} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingHorizontal: TARGET, fontSize: TYPE.body.fontSize },
  icon: { position: 'absolute', left: 12, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
