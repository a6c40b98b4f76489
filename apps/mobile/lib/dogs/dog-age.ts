import { differenceInMonths } from 'date-fns/differenceInMonths';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

/** Owners count a younger puppy's age in weeks. */
const FIRST_MONTH_COUNTED = 3;

/** "10 weeks", "8 months", "3 years", or null with no birth date. */
export function formatAge(birthDate: string | null, now = new Date()): string | null {
  if (!birthDate) return null;
  const born = parseISO(birthDate);

  const years = differenceInYears(now, born);
  if (years > 0) return t('dogs.age.years', { count: years });
  const months = differenceInMonths(now, born);
  if (months >= FIRST_MONTH_COUNTED) return t('dogs.age.months', { count: months });
  const weeks = differenceInWeeks(now, born);
  return weeks > 0 ? t('dogs.age.weeks', { count: weeks }) : t('dogs.age.newborn');
}
