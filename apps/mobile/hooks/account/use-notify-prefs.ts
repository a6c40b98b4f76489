import { useMutation } from '@tanstack/react-query';
import { accountEndpoints, type NotifyPrefs } from '@wagabout/contract';
import { omit } from 'es-toolkit/object/omit';
import { useState } from 'react';
import { useOverlays } from '@/hooks/app/use-overlays';
import { useSession } from '@/hooks/app/use-session';
import { messageOf } from '@/lib/api/api-error';
import { useAccount, useSetAccount } from './use-account';

interface Toggle {
  kind: keyof NotifyPrefs;
  isOn: boolean;
}

/** A switch moves at once and goes back only if its save fails. */
export function useNotifyPrefs(): { prefs: NotifyPrefs; change(toggle: Toggle): void } {
  const { api } = useSession();
  const { toast } = useOverlays();
  const account = useAccount();
  const setAccount = useSetAccount();
  const [chosen, setChosen] = useState<Partial<NotifyPrefs>>({});

  const { mutate: save } = useMutation({
    // Saves in one scope take turns, so the last tap is the last to reach the server.
    scope: { id: 'notifyPrefs' },
    mutationFn: ({ kind, isOn }: Toggle) =>
      api.call(accountEndpoints.update, { body: { notifyPrefs: { [kind]: isOn } } }),
    onSuccess: ({ notifyPrefs }) => setAccount({ notifyPrefs }),
    onError(error, { kind }) {
      setChosen((others) => omit(others, [kind]));
      toast(messageOf(error));
    },
  });

  return {
    prefs: { ...account.notifyPrefs, ...chosen },
    change(toggle) {
      setChosen((others) => ({ ...others, [toggle.kind]: toggle.isOn }));
      save(toggle);
    },
  };
}
