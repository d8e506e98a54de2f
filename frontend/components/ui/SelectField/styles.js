import { StyleSheet } from 'react-native';
import { gaps, inputText, palette } from '@/styles/tokens';

export default StyleSheet.create({
  inputIOS: inputText,
  inputIOSContainer: { pointerEvents: 'none' },
  inputAndroid: inputText,
  inputWeb: { ...inputText, marginRight: gaps.ms, borderWidth: 0, backgroundColor: palette.raised },
  placeholder: { color: palette.quietInk },
});
