import themeColors from '../src/theme/colors.json';

export const colors = {
  ...themeColors.light,
  dough: '#FCE7BC',
  doughShade: '#F1CF92',
  doughLine: '#D9A659',
  starter: '#F6D99F',
  crustLight: '#E9B064',
  crust: '#D98B3F',
  crustShade: '#B5692A',
  char: '#8A4B1E',
  sauce: '#E0532F',
  cheese: '#FFF6E2',
  basil: '#5FA463',
  water: '#9CD2E8',
  steel: '#77808A',
  steelLight: '#D5DADE',
  steelDark: '#474D55',
  wood: '#DDB078',
  skin: '#DE9E72',
  skinShade: '#C58255',
  nail: '#F5CFB2',
};

export const fonts = {
  title: { fontFamily: 'Bricolage Grotesque', fontWeight: 700 },
  body: { fontFamily: 'Nunito Sans', fontWeight: 400 },
  label: { fontFamily: 'Nunito Sans', fontWeight: 700 },
  number: { fontFamily: 'Space Grotesk', fontWeight: 700 },
};

export type FontName = keyof typeof fonts;

export const OUTLINE_WIDTH = 5;
