import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ linkButton: { alignSelf: 'flex-start' } });
