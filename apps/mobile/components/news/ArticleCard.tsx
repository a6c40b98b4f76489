import type { NewsItem } from '@wagabout/contract';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/app/use-services';
import { formatStamp, joinDetails } from '@/lib/format';
import { usePalette } from '@/theme/palette';
import { radius, space } from '@/theme/tokens';

export function ArticleCard({ article }: { article: NewsItem }): ReactNode {
  const { links } = useServices();
  const palette = usePalette();
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);

  return (
    <Tappable role="link" onPress={() => links.openInBrowser(article.url)} style={styles.card}>
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={4}>
          {article.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={2}>
          {joinDetails(article.source, formatStamp(article.publishedAt))}
        </Text>
      </View>
      {article.imageUrl !== null && article.imageUrl !== brokenUrl && (
        <Image
          source={article.imageUrl}
          recyclingKey={article.id}
          onError={() => setBrokenUrl(article.imageUrl)}
          style={[styles.picture, { backgroundColor: palette.fill }]}
        />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1, gap: space.xs },
  picture: { width: 80, height: 80, borderRadius: radius.md },
});
