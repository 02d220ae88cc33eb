import { StyleSheet } from 'react-native';
import { mapValues } from '../utils/mapValues';
import { tones } from './theme';

export const toneStyles = mapValues(tones, ({ fill, text, card }) =>
  StyleSheet.create({ fill: { backgroundColor: fill }, text: { color: text }, card: { backgroundColor: card } }),
);
