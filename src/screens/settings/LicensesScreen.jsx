import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import licenses from '../../../assets/licenses.json';
import { MutedText } from '../../components/AppText';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';

export const LicensesScreen = () => {
  const { t } = useTranslation();
  const [openEntry, setOpenEntry] = useState(null);
  const renderItem = ({ item }) => (
    <ListGroup>
      <ListRow
        title={item.name}
        subtitle={item.license}
        onPress={() => setOpenEntry(item)}
      />
    </ListGroup>
  );
  return (
    <Screen
      title={t('settings.licenses')}
      subtitle={t('settings.licensesSubtitle')}
      gap={8}
      list={{ data: licenses, keyExtractor: entry => entry.name, renderItem }}
      overlay={
        openEntry && (
          <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
            <MutedText>{openEntry.text}</MutedText>
          </Sheet>
        )
      }
    />
  );
};
