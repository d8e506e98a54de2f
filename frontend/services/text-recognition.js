import TextRecognition from '@react-native-ml-kit/text-recognition';
import { NativeModules } from 'react-native';

export const canReadText = () => Boolean(NativeModules.TextRecognition);

export async function readLines(uri) {
  const { blocks } = await TextRecognition.recognize(uri);
  return blocks.flatMap(({ lines }) => lines.map(({ text }) => text));
}
