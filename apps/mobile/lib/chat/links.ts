import { tokenize } from 'linkifyjs';

export interface TextPart {
  text: string;
  url: string | null;
}

/** Only web links open, since anyone can write a link into a chat. */
export function splitLinks(text: string): TextPart[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return { text: token.toString(), url: token.isLink && /^https?:\/\//i.test(url) ? url : null };
  });
}
