import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { Wrap } from '@/components/ui/Wrap';

interface Props<Value> {
  title: string;
  options: Value[];
  chosen: Value[];
  labelOf(value: Value): string;
  onChange(chosen: Value[]): void;
}

/** A chip that opens a sheet, where any number of its options can be chosen. */
export function FilterChip<Value extends string>(props: Props<Value>): ReactNode {
  const { title, options, chosen, labelOf, onChange } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);

  const [first, ...others] = chosen;
  const label = first ? labelOf(first) : title;

  return (
    <>
      <Chip
        label={others.length > 0 ? t('dogs.nearby.andMore', { label, more: others.length }) : label}
        selected={chosen.length > 0}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={close}>
          <Wrap>
            {options.map((option) => (
              <Chip
                key={option}
                label={labelOf(option)}
                selected={chosen.includes(option)}
                onPress={() => onChange(xor(chosen, [option]))}
              />
            ))}
          </Wrap>
          <ButtonRow>
            <Button
              label={t('common.clear')}
              variant="secondary"
              disabled={chosen.length === 0}
              onPress={() => onChange([])}
            />
            <Button label={t('common.done')} onPress={close} />
          </ButtonRow>
        </Sheet>
      )}
    </>
  );
}
