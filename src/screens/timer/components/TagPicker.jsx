import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { ColorDot, getTagColor } from '../../../components/ColorDot';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { COLORS } from '../../../constants/theme';
import { useTable } from '../../../context/appHooks';
import { findRow } from '../../../utils/rows';
import { TagSheet } from './TagSheet';

export const TagPicker = memo(({ tagId }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const tag = findRow(useTable('tags'), tagId);
  const name = tag?.name ?? t('tags.none');
  return (
    <>
      <Touchable
        label={t('tags.picker', { name })}
        onPress={() => setIsOpen(true)}
        className="h-11 flex-row items-center gap-2.5 rounded-full border border-border bg-card/70 px-5"
      >
        <ColorDot color={getTagColor(tag)} />
        <AppText size={15} weight="medium" numberOfLines={1} className="shrink">
          {name}
        </AppText>
        <Icon name="chevronDown" size={12} color={COLORS.muted} />
      </Touchable>
      {isOpen && <TagSheet tagId={tagId} onClose={() => setIsOpen(false)} />}
    </>
  );
});
