export const asUpload = (bytes) => new Blob([bytes], { type: 'image/jpeg' });
