import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useToday } from '../../context/appHooks';
import { useRecentRows } from '../../context/historyHooks';
import { listFocusBlocks } from '../../rules/focusStats';
import { groupBy } from '../../utils/collections';
import { BlockSheet } from './components/BlockSheet';
import { LogDay } from './components/LogDay';

const getDayKey = blocks => blocks[0].localDate;

export const SessionLogScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { dayCount } = route.params;
  const today = useToday();
  const sessions = useRecentRows('sessions', dayCount);
  const [openBlock, setOpenBlock] = useState(null);
  const days = useMemo(() => {
    const newestFirst = listFocusBlocks(sessions, today, dayCount).reverse();
    return [...groupBy(newestFirst, block => block.localDate).values()];
  }, [sessions, today, dayCount]);
  const addBlock = () => navigation.navigate('AddBlock', { dayCount });

  return (
    <Screen
      title={t('stats.log.title')}
      subtitle={t('common.lastDays', { count: dayCount })}
      actions={
        days.length > 0 && (
          <IconButton
            label={t('stats.add.title')}
            icon="plus"
            onPress={addBlock}
          />
        )
      }
      list={{
        data: days,
        keyExtractor: getDayKey,
        initialNumToRender: 3,
        renderItem: ({ item }) => (
          <LogDay blocks={item} onOpenBlock={setOpenBlock} />
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="list"
            title={t('stats.log.emptyTitle')}
            body={t('stats.log.emptyBody')}
            actionLabel={t('stats.add.title')}
            onAction={addBlock}
          />
        ),
      }}
      overlay={
        openBlock && (
          <BlockSheet block={openBlock} onClose={() => setOpenBlock(null)} />
        )
      }
    />
  );
};
