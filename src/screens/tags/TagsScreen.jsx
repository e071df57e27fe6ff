import { useTranslation } from 'react-i18next';
import { getTagColor } from '../../components/ColorDot';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useTable } from '../../context/appHooks';

export const TagsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const tags = useTable('tags');
  const openEditor = tagId => navigation.navigate('TagEditor', { tagId });

  const renderGroup = (groupTags, label) =>
    groupTags.length > 0 && (
      <ListGroup label={label}>
        {groupTags.map(tag => (
          <ListRow
            key={tag.id}
            icon="tag"
            iconColor={getTagColor(tag)}
            title={tag.name}
            value={tag.billable ? t('tags.billable') : undefined}
            onPress={() => openEditor(tag.id)}
          />
        ))}
      </ListGroup>
    );

  return (
    <Screen
      title={t('tags.title')}
      subtitle={t('tags.subtitle')}
      actions={
        tags.length > 0 && (
          <IconButton
            label={t('tags.add')}
            icon="plus"
            onPress={() => openEditor()}
          />
        )
      }
    >
      {tags.length === 0 && (
        <EmptyState
          icon="tag"
          title={t('tags.emptyTitle')}
          body={t('tags.emptyBody')}
          actionLabel={t('tags.add')}
          onAction={() => openEditor()}
        />
      )}
      {renderGroup(tags.filter(tag => !tag.archived))}
      {renderGroup(
        tags.filter(tag => tag.archived),
        t('common.archived'),
      )}
    </Screen>
  );
};
