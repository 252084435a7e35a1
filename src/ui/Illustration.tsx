import type { ReactNode } from 'react';
import { View } from 'react-native';
import { parse, SvgAst } from 'react-native-svg';

import { lightColors, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

import baguette from './illustrations/baguette.svg';
import boule from './illustrations/boule.svg';
import bowl from './illustrations/bowl.svg';
import croissant from './illustrations/croissant.svg';
import jar from './illustrations/jar.svg';
import pizza from './illustrations/pizza.svg';

const ILLUSTRATIONS = {
  baguette: parse(baguette),
  boule: parse(boule),
  bowl: parse(bowl),
  croissant: parse(croissant),
  jar: parse(jar),
  pizza: parse(pizza),
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

/** Its outline is dark, so it needs a light background: a tile or a highlighted card. */
export function Illustration({ name, size }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden>
      <SvgAst ast={ILLUSTRATIONS[name]} override={{ width: size, height: size }} />
    </View>
  );
}

export function IllustrationTile({
  name,
  size,
  tone,
}: IllustrationProps & { tone: Tone }): ReactNode {
  const { isDark } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.button,
        backgroundColor: lightColors[`${tone}Muted`],
        opacity: isDark ? 0.92 : 1,
      }}
    >
      <Illustration name={name} size={size * 0.84} />
    </View>
  );
}
