import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePress } from '@/hooks/app/use-press';
import type { PagedRead, Read } from '@/hooks/server/use-read';
import { usePalette } from '@/theme/palette';
import { radius, size, space } from '@/theme/tokens';
import { Hairline } from './Card';
import { KeyboardRoom } from './KeyboardRoom';
import { StaleBanner, Unloaded } from './ReadStates';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface Props<Item> {
  read: Read<Item[]> & Partial<PagedRead<Item>>;
  renderItem(item: Item): ReactNode;
  empty: ReactElement;
  header?: ReactNode;
  /** Puts a heading over each run of items that give the same one. */
  headingOf?(item: Item): string;
  /** Items share a card, as rows, except those for which this is true. */
  hasOwnCard?(item: Item): boolean;
  /** Lets the last row scroll clear of a round button that floats over the list. */
  underButton?: boolean;
}

/** A virtualized list with its loading, empty, error and offline states. It refreshes and pages. */
export function PagedList<Item extends { id: string }>(props: Props<Item>): ReactNode {
  const { read, renderItem, empty, header, headingOf, hasOwnCard } = props;
  const { card: backgroundColor } = usePalette();
  const bottom = useSafeAreaInsets().bottom + (props.underButton ? size.touch : 0);
  const pull = usePress(read.refresh);
  const items = read.data ?? [];

  function shareCard(one: Item | undefined, other: Item | undefined): boolean {
    if (!one || !other || hasOwnCard?.(one) || hasOwnCard?.(other)) return false;
    return headingOf?.(one) === headingOf?.(other);
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const previous = items[index - 1];
    const heading = headingOf?.(item);
    const opensCard = !shareCard(previous, item);
    const closesCard = !shareCard(item, items[index + 1]);
    return (
      <>
        {heading && (!previous || headingOf?.(previous) !== heading) ? (
          <Text role="heading" variant="heading" style={styles.heading}>
            {heading}
          </Text>
        ) : null}
        <View
          style={[
            styles.cell,
            { backgroundColor },
            opensCard && styles.top,
            closesCard && styles.bottom,
          ]}
        >
          {!opensCard && <Hairline />}
          {renderItem(item)}
        </View>
      </>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderCell}
      ListHeaderComponent={
        <View style={[styles.header, Boolean(header ?? read.error) && styles.filledHeader]}>
          <StaleBanner read={read} />
          {header}
        </View>
      }
      ListEmptyComponent={read.data ? empty : <Unloaded read={read} />}
      ListFooterComponent={
        <>
          {read.isLoadingMore && <Spinner />}
          <KeyboardRoom />
        </>
      }
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: bottom + space.lg }}
      // A row that arrives at the top should show, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={pull.isBusy}
      onRefresh={pull.press}
      onEndReached={read.loadMore}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  filledHeader: { marginBottom: space.md },
  heading: { marginTop: space.xs, marginBottom: space.md },
  cell: { overflow: 'hidden' },
  top: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: space.md,
  },
});
