import { parse } from 'node:querystring';

// No schema accepts it, so the field is refused by name instead of being searched for as garbage.
const badCharacter = '\0';

function decodeRun(escapes: string): string {
  try {
    return decodeURIComponent(escapes);
  } catch {
    return badCharacter;
  }
}

const options = {
  decodeURIComponent: (text: string) =>
    text.replace(/(?:%[\da-f]{2})+/gi, decodeRun),
};

/** Fastify's own parser takes escapes that are not UTF-8 for literal text. */
export function parseQuery(query: string) {
  return parse(query, '&', '=', options);
}
