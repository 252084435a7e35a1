import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type JsxAST, parse, SvgAst } from 'react-native-svg';

import { lightColors, type Tone } from '@/theme/theme';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

import bagel from './illustrations/bagel.svg';
import baguette from './illustrations/baguette.svg';
import boule from './illustrations/boule.svg';
import bowl from './illustrations/bowl.svg';
import brioche from './illustrations/brioche.svg';
import ciabatta from './illustrations/ciabatta.svg';
import croissant from './illustrations/croissant.svg';
import focaccia from './illustrations/focaccia.svg';
import jar from './illustrations/jar.svg';
import panPizza from './illustrations/panPizza.svg';
import pizza from './illustrations/pizza.svg';
import pizzaSlice from './illustrations/pizzaSlice.svg';
import ryeLoaf from './illustrations/ryeLoaf.svg';
import seededLoaf from './illustrations/seededLoaf.svg';
import tinLoaf from './illustrations/tinLoaf.svg';

const SVG_SOURCES = {
  bagel,
  baguette,
  boule,
  bowl,
  brioche,
  ciabatta,
  croissant,
  focaccia,
  jar,
  panPizza,
  pizza,
  pizzaSlice,
  ryeLoaf,
  seededLoaf,
  tinLoaf,
};

export type IllustrationName = keyof typeof SVG_SOURCES;

const astsByName = new Map<IllustrationName, JsxAST | null>();

/** Parses an illustration once, on first use. */
function getAst(name: IllustrationName): JsxAST | null {
  const ast = astsByName.get(name) ?? parse(SVG_SOURCES[name]);
  astsByName.set(name, ast);
  return ast;
}

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

/** Its outline is dark, so it needs a light background: a tile or a highlighted card. */
export function Illustration({ name, size }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden>
      <SvgAst ast={getAst(name)} override={{ width: size, height: size }} />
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
