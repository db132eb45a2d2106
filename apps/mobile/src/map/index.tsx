import { getSite } from '@pickup/core/contract/site';
import type { Position } from '@pickup/core/geo';
import { Component, Suspense, useState, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnswer } from '@/api/queries';
import { defineText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Column } from '@/ui/layout';
import { Loading } from '@/ui/states';
import { RADIUS, useColors } from '@/ui/theme';
import type { Drawing } from './drawing';
import { HostedMap } from './hosted-map';
import { loadTile } from './load-tile';

export type { Pin } from './drawing';

const mapText = defineText({
  ko: {
    failed: '지도를 불러오지 못했습니다',
    labels: { map: '지도', zoomIn: '확대', zoomOut: '축소', showAll: '전체 보기' },
  },
  en: {
    failed: 'The map could not be loaded',
    labels: { map: 'Map', zoomIn: 'Zoom in', zoomOut: 'Zoom out', showAll: 'Show everything' },
  },
});

class Boundary extends Component<{ onFail: () => void; children: ReactNode }> {
  override state = { failed: false };
  static getDerivedStateFromError = (): object => ({ failed: true });
  override componentDidCatch = (): void => this.props.onFail();
  override render = (): ReactNode => !this.state.failed && this.props.children;
}

interface MapViewProps {
  drawing: Drawing;
  /** Must give it a height. */
  style: StyleProp<ViewStyle>;
  /** Shown if the map cannot load. Missing tiles are no failure: it draws without them. */
  fallback?: ReactNode;
  /** Called with each place that is pressed. */
  onPick?: (position: Position) => void;
}

export function MapView({ drawing, style, fallback, onPick }: MapViewProps): ReactNode {
  const { failed, labels } = useText(mapText);
  const colors = useColors();
  const dark = useColorScheme() === 'dark';
  const { tileUrl, tileAttribution = '' } = useAnswer(getSite).data ?? {};
  const [broken, setBroken] = useState(false);
  const fail = (): void => setBroken(true);

  if (broken) {
    return (
      <Column>
        <Banner title={failed} />
        {fallback}
      </Column>
    );
  }
  return (
    <View testID="map" style={[styles.frame, { backgroundColor: colors.sunken }, style]}>
      <Boundary onFail={fail}>
        <Suspense fallback={<Loading />}>
          <HostedMap
            drawing={drawing}
            tileAttribution={tileUrl ? tileAttribution : null}
            loadTile={loadTile}
            colors={colors}
            dark={dark}
            labels={labels}
            onPick={onPick}
            dom={{
              useExpoDOMWebView: false,
              scrollEnabled: false,
              nestedScrollEnabled: true,
              onError: fail,
            }}
          />
        </Suspense>
      </Boundary>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', overflow: 'hidden', borderRadius: RADIUS },
});
