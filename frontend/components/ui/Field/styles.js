import { StyleSheet } from 'react-native';
import { corners, gaps, inputText, palette, tones } from '@/styles/tokens';

export default StyleSheet.create({
  box: {
    paddingLeft: gaps.ms,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  focused: { borderColor: palette.emerald },
  wrong: { borderColor: tones.danger.solid },
  control: { flex: 1, minWidth: 0 },
  input: { ...inputText, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, paddingVertical: gaps.ms, textAlignVertical: 'top' },
  tall: { minHeight: 180 },
});
