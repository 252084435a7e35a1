import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { lightColors } from '@/theme/theme';

import type { DevControl } from '../controls';

const MIN_FRAMED_WIDTH = 760;

/** In a wide window, shows the app at phone width with the dev controls beside it. */
export function BrowserFrame({
  controls,
  children,
}: PropsWithChildren<{ controls: DevControl[] }>): ReactNode {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WIDTH;
  const [lastControl, setLastControl] = useState<DevControl>();
  const groups = [...new Set(controls.map((control) => control.group))];

  // Playwright runs at phone size, where the panel is hidden.
  useEffect(() => {
    Object.assign(globalThis, { devControls: controls });
  }, [controls]);

  async function handlePress(control: DevControl): Promise<void> {
    await control.run();
    setLastControl(control);
  }

  return (
    <View style={isFramed ? styles.page : styles.fill}>
      <View style={isFramed ? styles.phone : styles.fill}>{children}</View>
      {isFramed && (
        <ScrollView style={styles.panel}>
          {groups.map((group) => (
            <View key={group} style={styles.group}>
              <Text role="heading" style={styles.heading}>
                {group}
              </Text>
              {controls
                .filter((control) => control.group === group)
                .map((control) => (
                  <Pressable
                    key={control.label}
                    role="button"
                    onPress={() => handlePress(control)}
                    style={[styles.button, control === lastControl && styles.lastButton]}
                  >
                    <Text>{control.label}</Text>
                  </Pressable>
                ))}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 32,
    padding: 16,
    backgroundColor: lightColors.divider,
  },
  phone: {
    width: 390,
    maxHeight: 844,
    overflow: 'hidden',
    borderRadius: 28,
    boxShadow: `0 0 0 4px ${lightColors.outline}`,
  },
  panel: { flexGrow: 0, width: 300 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 20 },
  heading: { width: '100%', fontWeight: 'bold' },
  button: { padding: 8, borderRadius: 8, backgroundColor: lightColors.surface },
  lastButton: { backgroundColor: lightColors.accent },
});
