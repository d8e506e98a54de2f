import fs from 'node:fs';

const PAGE = fs.readFileSync(new URL('../../pages/notice.html', import.meta.url), 'utf8');

/** Answers a link that a person cannot use with a page that says why. `words` must hold nothing from the request. */
export const sendNotice = (reply, words) =>
  reply.type('text/html; charset=utf-8').send(PAGE.replace(/\{(title|text)\}/g, (_, name) => words[name]));
