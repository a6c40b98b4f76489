import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleCard } from '@/components/news/ArticleCard';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useNews } from '@/hooks/news/use-news';

export function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  const articles = useNews();

  return (
    <Screen>
      <TopBar title={t('news.title')} />
      <PagedList
        read={articles}
        hasOwnCard={() => true}
        renderItem={(article) => <ArticleCard article={article} />}
        empty={
          <BlankSlate
            art="newspaper-outline"
            title={t('news.empty')}
            detail={t('news.emptyDetail')}
          />
        }
      />
    </Screen>
  );
}
