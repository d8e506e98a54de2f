// Stand-ins for the camera, pictures, location and links, which behave as the libraries' native source does.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';
import { Paths } from './native-storage';

const USUAL = {
  location: 'precise',
  camera: 'working',
  manipulator: 'working',
  link: null,
  picture: 'picture',
  size: [4000, 3000],
};

/** What the phone is like in this test. `bitmaps` holds those that have not been released. */
export const phone = { ...USUAL, bitmaps: new Set(), reset: () => Object.assign(phone, USUAL) };

function cached(folder, bytes) {
  const file = path.join(Paths.cache, folder, `${randomUUID()}.jpg`);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, bytes);
  return file;
}

/** Both phones read a picture, or a part of a form, from a file or from a `data:` URI. */
export const readUri = (uri) =>
  uri.startsWith('data:') ? Buffer.from(uri.split(',')[1], 'base64') : fs.readFileSync(uri);

/** What the phones' network modules make of React Native's own FormData. */
export function asMultipart(form, boundary) {
  const parts = form.getParts().flatMap(({ headers, string, uri }) => {
    if (uri && !headers['content-type']) throw new Error('Binary FormData part needs a content-type header.');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    return [`--${boundary}\r\n`, ...lines, '\r\n', string ?? readUri(uri), '\r\n'];
  });
  return Buffer.concat([...parts, `--${boundary}--\r\n`].map((part) => Buffer.from(part)));
}

export const camera = {
  Camera: {
    requestCameraPermissionsAsync: async () => ({ granted: phone.camera !== 'denied' }),
    getCameraPermissionsAsync: async () => ({ granted: phone.camera !== 'denied' }),
  },
  CameraView({ ref, onCameraReady, onMountError, pictureSize }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: cached('Camera', phone.picture) }) }));
    // A camera that another app holds says nothing at all.
    const start = useEffectEvent(() => ({ working: onCameraReady, broken: onMountError })[phone.camera]?.({}));
    useEffect(() => void start(), []);
    return <View testID="camera" pictureSize={pictureSize} />;
  },
};

function native(members) {
  const object = { ...members, release: () => phone.bitmaps.delete(object) };
  phone.bitmaps.add(object);
  return object;
}

export const manipulator = {
  SaveFormat: {},
  ImageManipulator: {
    manipulate(source) {
      const bytes = source.bytes ?? readUri(source);
      const context = native({
        resize: (size) => Object.assign(phone, { resizedTo: size }) && context,
        async renderAsync() {
          if (phone.manipulator === 'out of memory') throw new Error('Out of memory');
          const saveAsync = async () => ({ uri: cached('ImageManipulator', bytes), base64: bytes.toString('base64') });
          return native({ bytes, width: phone.size[0], height: phone.size[1], saveAsync });
        },
      });
      return context;
    },
  },
};

const ACCURACY = {
  ios: { precise: 'full', approximate: 'reduced' },
  android: { precise: 'fine', approximate: 'coarse' },
};

const permission = async () => ({
  status: phone.location === 'denied' ? 'denied' : 'granted',
  [Platform.OS]: { accuracy: ACCURACY[Platform.OS][phone.location] },
});

export const location = {
  Accuracy: {},
  getForegroundPermissionsAsync: permission,
  requestForegroundPermissionsAsync: permission,
  hasServicesEnabledAsync: async () => true,
  getCurrentPositionAsync: jest.fn(async ({ mayShowUserSettingsDialog = true }) => {
    // The phone has GPS on and network location off, and its user declines to change that.
    if (Platform.OS === 'android' && mayShowUserSettingsDialog) throw new Error('Unsatisfied device settings');
    const accuracy = phone.location === 'approximate' ? 2000 : 7;
    return { timestamp: Date.now(), coords: { latitude: 6.6018, longitude: 3.3515, accuracy } };
  }),
};

export const linking = {
  getLinkingURL: () => phone.link,
  clearInitialURL: () => (phone.link = null),
};
