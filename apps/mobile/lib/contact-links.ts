import { findPhoneNumbersInText } from 'libphonenumber-js';
import { find } from 'linkifyjs';

interface ContactLink {
  kind: 'call' | 'text' | 'email';
  /** The number or address, as it was typed. */
  to: string;
  url: string;
}

/** The ways to reach the phone numbers and email addresses in a report's contact text. */
export function findContactLinks(contactText: string): ContactLink[] {
  const byPhone = findPhoneNumbersInText(contactText, { defaultCountry: 'US' }).flatMap(
    ({ number, startsAt, endsAt }): ContactLink[] => {
      const to = contactText.slice(startsAt, endsAt);
      return [
        { kind: 'call', to, url: `tel:${number.number}` },
        { kind: 'text', to, url: `sms:${number.number}` },
      ];
    },
  );
  const byEmail = find(contactText, 'email').map(({ value, href }): ContactLink => ({
    kind: 'email',
    to: value,
    url: href,
  }));
  return [...byPhone, ...byEmail];
}
