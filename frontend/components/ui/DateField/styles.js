import { StyleSheet } from 'react-native';
import { inputText, palette } from '@/styles/tokens';

export default StyleSheet.create({
  input: { ...inputText, border: 0, outline: 0, background: palette.clear, colorScheme: 'dark' },
});
