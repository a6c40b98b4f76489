import { accountEndpoints, profileFieldsSchema } from '@wagabout/contract';
import type { Point, ProfileFields } from '@wagabout/contract';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useEditor, type Editor } from '@/hooks/forms/use-editor';
import { useWrite } from '@/hooks/server/use-write';
import { homePointIn } from '@/lib/account/home-point';
import { useAccount, useSetAccount } from './use-account';
import { useLocation } from './use-location';

export function useProfileEditor(onSaved?: () => void): Editor<ProfileFields> {
  const { displayName, homeCity, homePoint } = useAccount();
  const setAccount = useSetAccount();
  const { permission, position, locate, turnOn } = useLocation();
  const update = useWrite(accountEndpoints.update);

  async function homePointFor(chosen: Point): Promise<Point> {
    // A change of name alone leaves the home where it is.
    if (isEqual(chosen, homePoint)) return chosen;
    // On a small phone the row that asks is out of sight, so saving asks too.
    const findOwner = permission === 'undetermined' ? turnOn : locate;
    return homePointIn(chosen, position ?? (await findOwner()));
  }

  return useEditor({
    schema: profileFieldsSchema,
    defaults: { displayName, homeCity: homeCity ?? '', homePoint: homePoint ?? undefined },
    draftName: 'profile',
    async save(fields) {
      const body = { ...fields, homePoint: await homePointFor(fields.homePoint) };
      setAccount(await update({ body }));
    },
    onSaved,
  });
}
