import { getSite } from '@pickup/core/contract/site';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { SERVER_URL } from '@/platform/server-address';
import { useText } from '@/text';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { frameText } from './text';

/** Says, above every screen, that this server reaches no real guardian. */
export function TrialStrip(): ReactNode {
  const t = useText(frameText);
  const colors = useColors();
  const viewer = useAnswer(getSite, undefined, { staleTime: 'static' }).data?.messageViewerUrl;
  if (!viewer) return null;
  return (
    <View role="banner" style={{ backgroundColor: colors.ink }}>
      <Pressable
        role="button"
        style={styles.strip}
        onPress={() => void Linking.openURL(new URL(viewer, SERVER_URL).href)}
      >
        <Text variant="small" color="ground" style={styles.words}>
          {t.trial}{' '}
          <Text variant="label" color="ground" style={styles.link}>
            {t.seeMessages}
          </Text>
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { padding: 8 },
  words: { textAlign: 'center' },
  link: { textDecorationLine: 'underline' },
});
