import { find } from 'linkifyjs';

const US_NUMBER = /(?<!\d)(\+?1\W?)?\(?[2-9]\d{2}\W{0,3}\d{3}\W{0,3}\d{4}(?!\d)/;
const FOREIGN_NUMBER = /\+[2-9](\W?\d){7,14}/;
const PHONE_NUMBERS = new RegExp(`${FOREIGN_NUMBER.source}|${US_NUMBER.source}`, 'g');

interface ContactLink {
  kind: 'call' | 'text' | 'email';
  /** The number or address, as it was typed. */
  to: string;
  url: string;
}

/** The ways to reach the phone numbers and email addresses in a report's contact text. */
export function findContactLinks(contactText: string): ContactLink[] {
  const byPhone = (contactText.match(PHONE_NUMBERS) ?? []).flatMap((to): ContactLink[] => {
    const number = to.replace(/[^+\d]/g, '');
    return [
      { kind: 'call', to, url: `tel:${number}` },
      { kind: 'text', to, url: `sms:${number}` },
    ];
  });
  const byEmail = find(contactText, 'email').map(({ value, href }): ContactLink => ({
    kind: 'email',
    to: value,
    url: href,
  }));
  return [...byPhone, ...byEmail];
}
