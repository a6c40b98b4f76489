import type { GeocodeResult, ProfileFields } from '@wagabout/contract';
import { Fragment, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Hairline } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/forms/Field';
import { Row } from '@/components/ui/Row';
import { SearchBox } from '@/components/ui/SearchBox';
import { Spinner } from '@/components/ui/Spinner';
import { useTownSearch } from '@/hooks/account/use-town-search';
import { useDebounced } from '@/hooks/app/use-debounced';
import { messageOf } from '@/lib/api/api-error';

const SHORTEST_SEARCH = 2;

interface SuggestionsProps {
  typed: string;
  onChoose(city: GeocodeResult): void;
}

function Suggestions({ typed, onChoose }: SuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { data, error, refresh } = useTownSearch(useDebounced(typed));

  if (!data && error) {
    return <Row icon="refresh" title={messageOf(error)} trailing={false} onPress={refresh} />;
  }
  if (!data) return <Row leading={<Spinner />} title={t('common.loading')} />;
  if (data.length === 0) return <Row title={t('account.profile.noCity')} />;
  return data.map((city, index) => (
    <Fragment key={city.label}>
      {index > 0 && <Hairline />}
      <Row
        icon="location-outline"
        title={city.label}
        trailing={false}
        onPress={() => onChoose(city)}
      />
    </Fragment>
  ));
}

/** Typing forgets the home point, and choosing a suggestion sets it. */
export function HomeCityField({ control }: { control: Control<ProfileFields> }): ReactNode {
  const { t } = useTranslation();
  const { field: city } = useController({ control, name: 'homeCity' });
  const { field: point, fieldState } = useController({ control, name: 'homePoint' });
  const typed = city.value.trim();

  function search(text: string): void {
    city.onChange(text);
    point.onChange(null);
  }

  function choose(suggestion: GeocodeResult): void {
    city.onChange(suggestion.label);
    point.onChange(suggestion.point);
    Keyboard.dismiss();
  }

  return (
    <View>
      <SearchBox label={t('account.profile.citySearch')} value={city.value} onChange={search} />
      <FieldError message={fieldState.error && t('account.profile.chooseCity')} />
      {!point.value && typed.length >= SHORTEST_SEARCH && (
        <>
          <Hairline />
          <Suggestions typed={typed} onChoose={choose} />
        </>
      )}
    </View>
  );
}
