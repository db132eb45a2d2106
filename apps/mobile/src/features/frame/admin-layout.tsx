import { getAcademy } from '@pickup/core/contract/academy';
import { Link, Redirect, router, Slot, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { useUser } from '@/session';
import { useText } from '@/text';
import { IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Row } from '@/ui/row';
import { HeaderEnd } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { RADIUS, TARGET, useColors, useIsWide } from '@/ui/theme';
import { MAIN_PLACES, OTHER_PLACES, type Place } from './places';
import { frameText } from './text';

function PlaceLink({ name, href, icon, alsoHolds = href }: Place): ReactNode {
  const t = useText(frameText);
  const colors = useColors();
  const wide = useIsWide();
  const path = usePathname();
  const here = path.startsWith(href) || path === alsoHolds;
  const color = here ? 'onAccent' : 'ink';
  return (
    <Link href={href} asChild aria-current={here && 'page'} style={!wide && styles.fill}>
      <Pressable>
        {({ pressed }) => (
          <View
            style={[
              wide ? styles.sideItem : styles.tab,
              pressed && { backgroundColor: colors.line },
              here && { backgroundColor: colors.accent },
            ]}
          >
            <Icon name={icon} color={color} />
            <Text
              variant={wide ? 'strong' : 'label'}
              color={color}
              maxFontSizeMultiplier={1.2}
              style={!wide && styles.tabLabel}
            >
              {t.places[name]}
            </Text>
          </View>
        )}
      </Pressable>
    </Link>
  );
}

const linksTo = (places: Place[]): ReactNode =>
  places.map((place) => <PlaceLink key={place.name} {...place} />);

function SideBar(): ReactNode {
  const colors = useColors();
  const academy = useAnswer(getAcademy).data;
  return (
    <View role="navigation" style={{ width: 240, backgroundColor: colors.sunken }}>
      <ScrollView contentContainerStyle={styles.sideBar}>
        <Text variant="name" style={styles.academy}>
          {academy?.name}
        </Text>
        {linksTo(MAIN_PLACES)}
        <View style={[styles.divider, { backgroundColor: colors.line }]} />
        {linksTo(OTHER_PLACES)}
      </ScrollView>
    </View>
  );
}

function Menu(): ReactNode {
  const t = useText(frameText);
  const [open, setOpen] = useState(false);

  function go(href: string): void {
    setOpen(false);
    router.navigate(href);
  }

  return (
    <>
      <IconButton icon="menu" label={t.menu} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t.menu} onClose={() => setOpen(false)}>
          <View>
            {OTHER_PLACES.map(({ name, href, icon }) => (
              <Row key={name} icon={icon} title={t.places[name]} onPress={() => go(href)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

export function AdminLayout(): ReactNode {
  const colors = useColors();
  const wide = useIsWide();
  if (useUser().role !== 'admin') return <Redirect href="/home" />;
  return (
    <View style={[styles.fill, { backgroundColor: colors.ground }, wide && styles.beside]}>
      {wide && <SideBar />}
      <View style={styles.fill}>
        <HeaderEnd value={wide ? null : <Menu />}>
          <Slot />
        </HeaderEnd>
      </View>
      {!wide && (
        <View role="navigation" style={[styles.beside, styles.tabs, { borderColor: colors.line }]}>
          {linksTo(MAIN_PLACES)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row' },
  sideBar: { padding: 12, gap: 2 },
  academy: { minHeight: 72, paddingHorizontal: 12, paddingVertical: 22 },
  divider: { height: 1, margin: 12 },
  sideItem: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
  },
  tabs: { padding: 4, borderTopWidth: 1 },
  tab: { minHeight: 56, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  tabLabel: { fontSize: 13 },
});
