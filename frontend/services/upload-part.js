import { photoUri } from './photos';

/** A photo as a form part. Both phones read a `data:` URI from memory, so no plain copy is written. */
export const asUpload = (bytes) => ({ uri: photoUri(bytes), name: 'photo.jpg', type: 'image/jpeg' });
