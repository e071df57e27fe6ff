import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Field } from '../../components/Field';
import { LengthPicker } from '../../components/LengthPicker';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { TagOptions } from '../../components/TagOptions';
import { TimeInput } from '../../components/TimeInput';
import { useDraft } from '../../components/useDraft';
import { useApp, useToday } from '../../context/appHooks';
import { useFormat } from '../../context/FormatProvider';
import { toDayNumber, toLocalDate } from '../../rules/days';
import { addManualBlock, createBlockDraft } from '../../store/sessionActions';

export const AddBlockScreen = ({ route }) => {
  const { t } = useTranslation();
  const app = useApp();
  const { formatDay } = useFormat();
  const today = toDayNumber(useToday());
  const { draft, updateDraft, closeEditor, discardSheet } = useDraft(() =>
    createBlockDraft(app),
  );
  const [rejection, setRejection] = useState(null);

  const handleSave = () => {
    const outcome = addManualBlock(app, draft);
    if (outcome === 'saved') {
      closeEditor();
    } else if (outcome !== 'failed') {
      setRejection({ draft, message: t(`stats.add.${outcome}`) });
    }
  };

  // The error concerns the day, time and length together, so it stands beside Save.
  const footer = (
    <>
      <ErrorText message={rejection?.draft === draft && rejection.message} />
      <Button label={t('common.save')} onPress={handleSave} />
    </>
  );

  return (
    <Screen
      title={t('stats.add.title')}
      subtitle={t('stats.add.subtitle')}
      gap={20}
      footer={footer}
      overlay={discardSheet}
    >
      <ListGroup>
        <ListRow
          icon="calendar"
          title={t('stats.add.day')}
          control={
            <Stepper
              label={t('stats.add.day')}
              value={toDayNumber(draft.localDate)}
              min={today - route.params.dayCount + 1}
              max={today}
              formatValue={day => formatDay(day, 'short')}
              onChange={day => updateDraft({ localDate: toLocalDate(day) })}
            />
          }
        />
        <ListRow
          icon="clock"
          title={t('stats.add.startTime')}
          control={
            <TimeInput
              label={t('stats.add.startTime')}
              minuteOfDay={draft.minuteOfDay}
              onChange={minuteOfDay => updateDraft({ minuteOfDay })}
            />
          }
        />
      </ListGroup>
      <Field label={t('timer.length')}>
        <LengthPicker
          value={draft.plannedMin}
          onChange={plannedMin => updateDraft({ plannedMin })}
        />
      </Field>
      <Field label={t('stats.add.tag')}>
        <TagOptions
          tagId={draft.tagId}
          onChange={tagId => updateDraft({ tagId })}
        />
      </Field>
    </Screen>
  );
};
