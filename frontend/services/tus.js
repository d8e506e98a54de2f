// The core of the tus protocol, 1.0. Both calls give the number of bytes that the server holds.

// Every chunk pays for its headers, and axios's own Accept is long.
const TUS = { 'tus-resumable': '1.0.0', accept: '*/*' };
const read = ({ headers }) => (headers['upload-offset'] ? Number(headers['upload-offset']) : undefined);

export const askOffset = (http, url) => http.whenIdle({ method: 'head', url, headers: TUS, read });

export const sendChunk = (http, url, bytes, offset, size) =>
  http.whenIdle({
    method: 'patch',
    url,
    // A copy, because axios sends the whole buffer behind a view.
    data: bytes.slice(offset, offset + size),
    headers: {
      ...TUS,
      'upload-overlap': 'skip',
      'upload-offset': String(offset),
      'content-type': 'application/offset+octet-stream',
    },
    read,
  });
