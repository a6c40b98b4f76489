import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useCopy } from '@/hooks/app/use-copy';
import { useOverlays } from '@/hooks/app/use-overlays';
import { usePress } from '@/hooks/app/use-press';
import { useServices } from '@/hooks/app/use-services';
import { splitLinks } from '@/lib/chat/links';
import { usePalette, type ColorName } from '@/theme/palette';
import { space } from '@/theme/tokens';

interface LinkProps {
  url: string;
  color: ColorName;
  onLongPress(): void;
  children: string;
}

function Link({ url, ...props }: LinkProps): ReactNode {
  const { links } = useServices();
  const open = usePress(() => links.openInBrowser(url));
  return <Text role="link" onPress={open.press} style={styles.link} {...props} />;
}

interface Props {
  text: string;
  isMine: boolean;
  senderName: string;
}

export const TextBubble = memo(function TextBubble({ text, isMine, senderName }: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { showMenu } = useOverlays();
  const copy = useCopy();
  const color = isMine ? 'onBrand' : 'text';

  const menu = usePress(() =>
    showMenu(t('chat.composer.label'), [
      { label: t('common.copy'), icon: 'copy-outline', run: () => copy(text, t('chat.copied')) },
    ]),
  );

  return (
    <Pressable
      accessible={false}
      onLongPress={menu.press}
      style={[styles.bubble, { backgroundColor: isMine ? palette.brand : palette.card }]}
    >
      <Text
        color={color}
        aria-label={t('chat.said', { name: senderName, text })}
        accessibilityActions={[{ name: 'copy', label: t('common.copy') }]}
        onAccessibilityAction={menu.press}
      >
        {splitLinks(text).map((part, index) =>
          part.url ? (
            <Link key={index} url={part.url} color={color} onLongPress={menu.press}>
              {part.text}
            </Link>
          ) : (
            part.text
          ),
        )}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  bubble: { maxWidth: '80%', paddingHorizontal: 14, paddingVertical: space.sm, borderRadius: 19 },
  link: { textDecorationLine: 'underline' },
});
