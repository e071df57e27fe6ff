import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getTagColor } from '../../../components/ColorDot';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { COLORS } from '../../../constants/theme';
import { useTable } from '../../../context/appHooks';
import { useFormat } from '../../../context/FormatProvider';
import { toDayNumber } from '../../../rules/days';
import { getSessionMin, isCompletedFocus } from '../../../rules/sessions';
import { sumBy } from '../../../utils/collections';
import { findRow } from '../../../utils/rows';
import { formatBlockTimes } from './formatBlockTimes';

export const LogDay = memo(({ blocks, onOpenBlock }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const tags = useTable('tags');
  const dayText = format.formatDay(toDayNumber(blocks[0].localDate), 'medium');
  const totalMin = sumBy(blocks.filter(isCompletedFocus), getSessionMin);
  return (
    <ListGroup label={`${dayText} · ${format.formatDuration(totalMin)}`}>
      {blocks.map(block => {
        const tag = findRow(tags, block.tagId);
        const times = formatBlockTimes(block, format);
        return (
          <ListRow
            key={block.id}
            icon={block.completed ? 'checkCircle' : 'reset'}
            iconColor={getTagColor(tag)}
            color={block.completed ? COLORS.text : COLORS.muted}
            title={tag?.name ?? t('tags.none')}
            subtitle={
              block.completed
                ? times
                : `${times} · ${t('stats.log.stoppedEarly')}`
            }
            value={t('common.minutes', { count: getSessionMin(block) })}
            onPress={() => onOpenBlock(block)}
          />
        );
      })}
    </ListGroup>
  );
});
