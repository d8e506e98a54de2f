import Ionicons from '@expo/vector-icons/Ionicons';
import { palette, tones } from '@/styles/tokens';

/** Always beside words, or inside a labelled control, so screen readers skip it. */
export default function Icon({ name, tone, color = tone ? tones[tone].ink : palette.quietInk, size = 20 }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden allowFontScaling={false} />;
}
