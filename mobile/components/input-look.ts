import type { TextInputProps } from 'react-native';
import { FONTS } from '../lib/theme/fonts';
import { usePalette } from '../lib/theme/palette';
import { useFontMultiplier } from './text';

// Safari zooms in on a field whose text is smaller than this.
const FONT_SIZE = 16;

export function useInputLook(): Pick<
  TextInputProps,
  'style' | 'placeholderTextColor' | 'cursorColor'
> {
  const { card, text, muted, accent } = usePalette();
  const fontSize = FONT_SIZE * useFontMultiplier();
  return {
    placeholderTextColor: muted,
    cursorColor: accent,
    style: { backgroundColor: card, color: text, fontFamily: FONTS.regular, fontSize },
  };
}
