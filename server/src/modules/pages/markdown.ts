import { marked } from 'marked';

const SAFE_LINK_PATTERN = /^(https:\/\/|mailto:|tel:)\S/i;

/** Returns the first link or image address in `markdown` that is not https, mailto or tel. */
export function findUnsafeLink(markdown: string): string | undefined {
  const addresses: string[] = [];
  void marked.walkTokens(marked.lexer(markdown), (token) => {
    if (token.type === 'link' || token.type === 'image') addresses.push(token.href);
  });
  return addresses.find((address) => !SAFE_LINK_PATTERN.test(address));
}
