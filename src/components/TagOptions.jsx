import { useTranslation } from 'react-i18next';
import { useTable } from '../context/appHooks';
import { getTagColor } from './ColorDot';
import { OptionList } from './OptionList';

/** Lists "No tag" and the active tags. An archived tag shows only while selected. */
export const TagOptions = ({ tagId, onChange }) => {
  const { t } = useTranslation();
  const tags = useTable('tags').filter(
    tag => !tag.archived || tag.id === tagId,
  );
  const options = [
    { value: null, label: t('tags.none'), color: getTagColor(undefined) },
    ...tags.map(tag => ({
      value: tag.id,
      label: tag.name,
      color: getTagColor(tag),
    })),
  ];
  return (
    <OptionList
      label={t('tags.title')}
      options={options}
      value={tagId}
      onChange={onChange}
    />
  );
};
