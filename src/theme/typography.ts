import {StyleSheet} from 'react-native';

export const typography = StyleSheet.create({
  display: {
    fontSize: 38,
    lineHeight: 43,
    fontWeight: '900',
    letterSpacing: -0.8,
  },
  title: {fontSize: 32, lineHeight: 38, fontWeight: '900', letterSpacing: -0.6},
  heading: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '800',
    letterSpacing: -0.2,
  },
  rowTitle: {fontSize: 16, lineHeight: 21, fontWeight: '700'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 18, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  tag: {fontSize: 11, lineHeight: 14, fontWeight: '700'},
  overline: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: '800',
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof typography;
